import { bundledClassTable } from "@cubeslip/freight";
import { fakeAccount } from "./fakeAccount.ts";
import { fakeSignIn } from "./fakeSignIn.ts";
import { Refusal } from "./refusal.ts";

/** The fake server without its socket: a request goes in and an answer comes out. */
export function fakeApi({ files, nowMs = Date.now, pageSize = 500 }) {
  const tables = [bundledClassTable];
  const accounts = new Map();
  const signIn = fakeSignIn(accountOf);

  function accountOf(email) {
    if (!accounts.has(email)) {
      accounts.set(email, fakeAccount(email, { files, tables, nowMs, pageSize }));
    }
    return accounts.get(email);
  }

  async function deleteAccount(account) {
    account.isDeleted = true;
    accounts.delete(account.email);
    await account.media.removeAll();
  }

  async function route({ method, path, query, accessToken, body }) {
    const caller = () => signIn.callerOf(accessToken);
    const json = () => JSON.parse(String(body));
    const measurementId = path.match(/^\/media\/(.+)/)?.[1];
    const routes = {
      "GET /auth/providers": () => ({ providers: [] }),
      "POST /auth/start": () => signIn.start(json()),
      "POST /auth/verify": () => signIn.verify(json()),
      "POST /auth/refresh": () => signIn.refresh(json()),
      "POST /auth/sign-out": () => signIn.signOut(json()),
      "POST /sync/push": () => caller().push(json()),
      "GET /sync/pull": () => caller().pull(query),
      "PUT /account/defaults": () => caller().saveDefaults(json()),
      "DELETE /account": () => deleteAccount(caller()),
      "PUT /media": () => caller().upload(measurementId, body),
      "GET /media": () => caller().download(measurementId),
      "HEAD /media": () => caller().download(measurementId),
    };
    const handler = routes[`${method} ${measurementId ? "/media" : path}`];
    if (!handler) throw new Refusal("not_found", "There is no such route.");
    return handler();
  }

  return {
    signIn,
    accountOf,
    publishClassTable: (table) => void tables.push(table),
    cleanUp: () => Promise.all([...accounts.values()].map((account) => account.purge())),

    /** Resolves to `{ status, json? }`, or for a snapshot to `{ status, jpeg, etag }`. */
    async answer(request) {
      try {
        const result = await route(request);
        if (result?.jpeg)
          return { status: 200, jpeg: result.jpeg, etag: `"${result.snapshotRef}"` };
        return { status: result ? 200 : 204, json: result };
      } catch (thrown) {
        if (thrown instanceof Refusal) return thrown;
        throw thrown;
      }
    },
  };
}
