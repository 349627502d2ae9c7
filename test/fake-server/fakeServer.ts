import { once } from "node:events";
import { createServer } from "node:http";
import { parse } from "node:querystring";
import { setTimeout as sleep } from "node:timers/promises";
import { nodeDevice } from "../support/nodeDevice.ts";
import { fakeApi } from "./fakeApi.ts";
import { Refusal } from "./refusal.ts";

/**
 * The API over real HTTP on loopback, with records in memory and media in a temp folder.
 * `refuse`, `delay` and `hold` take the start of a route, such as "POST /sync/push", "GET /media"
 * or "" for all, and return the function that ends the trouble.
 */
export async function startFakeServer({ pageSize = 500 } = {}) {
  const { files, deleteFiles } = nodeDevice();
  let clockAheadMs = 0;
  const nowMs = () => Date.now() + clockAheadMs;
  const api = fakeApi({ files, nowMs, pageSize });
  const troubles = new Set();
  const requests = [];

  function addTrouble(routeStart, act) {
    const trouble = { routeStart, act };
    troubles.add(trouble);
    return () => void troubles.delete(trouble);
  }

  async function answer(request) {
    const [path, search] = request.url.split("?");
    const { method, headers } = request;
    const body = Buffer.concat(await request.toArray());
    const route = `${method} ${path}`;
    requests.push(route);
    for (const { routeStart, act } of troubles) {
      const refusal = route.startsWith(routeStart) && (await act());
      if (refusal) return refusal;
    }
    const accessToken = headers.authorization?.replace("Bearer ", "");
    return api.answer({ method, path, query: parse(search), accessToken, body });
  }

  const server = createServer(async (request, response) => {
    const { status, json, jpeg, etag } = await answer(request).catch(
      (error) => new Refusal("internal", error.message),
    );
    const headers = jpeg
      ? { "content-type": "image/jpeg", etag }
      : { "content-type": "application/json" };
    // A kept connection could be timed out under a busy test, failing its next request.
    response.writeHead(status, { ...headers, connection: "close" });
    response.end(jpeg ?? JSON.stringify(json));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Each request so far, as "GET /sync/pull". */
    requests,
    /** A new session, as after an emailed code. */
    signIn: api.signIn.open,
    lastCode: api.signIn.lastCode,
    expireAccessTokens: api.signIn.expireAccessTokens,
    expireSessions: api.signIn.expireSessions,
    /** For a look inside, or to put something there: `records()`, `media`, `push`, `upload`. */
    accountOf: api.accountOf,
    publishClassTable: api.publishClassTable,
    cleanUp: api.cleanUp,
    advanceClock: (ms) => void (clockAheadMs += ms),

    refuse(
      routeStart,
      { code = "unavailable", message = "The server is unavailable.", ...extra } = {},
    ) {
      return addTrouble(routeStart, () => new Refusal(code, message, extra));
    },
    delay: (routeStart, ms) => addTrouble(routeStart, () => sleep(ms, null, { ref: false })),
    /** Delays until the returned function is called. */
    hold(routeStart) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      const endTrouble = addTrouble(routeStart, () => released);
      return () => release(endTrouble());
    },

    async close() {
      const closed = once(server.close(), "close");
      server.closeAllConnections();
      await closed;
      deleteFiles();
    },
  };
}
