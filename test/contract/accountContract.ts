import { INITIAL_DEFAULTS } from "@cubeslip/freight";
import { expect, test } from "vitest";
import * as api from "@/shared/api";
import { asStranger, newEmail, refusalOf, restamped, signIn } from "./client.ts";

export function accountContract(server) {
  const verify = (email, code) => api.verifySignIn({ email, code }, asStranger(server));
  const refresh = ({ refreshToken }) => api.refreshSession({ refreshToken }, asStranger(server));

  async function askForCode() {
    const email = newEmail();
    await api.startSignIn({ email }, asStranger(server));
    return { email, code: await server.lastCode(email) };
  }

  test("an emailed code signs in, however the address is typed", async () => {
    const { email, code } = await askForCode();

    const { user } = await verify(` ${email.toUpperCase()} `, code);

    expect(user).toMatchObject({ email, ...INITIAL_DEFAULTS });
  });

  test("what is no address gets no code", async () => {
    const start = api.startSignIn({ email: "dock" }, asStranger(server));

    expect(await refusalOf(start)).toBe("400 invalid_request");
  });

  test("a wrong code is refused", async () => {
    const { email, code } = await askForCode();

    const wrong = code === "111111" ? "222222" : "111111";

    expect(await refusalOf(verify(email, wrong))).toBe("400 wrong_code");
  });

  test("a code works once", async () => {
    const { email, code } = await askForCode();

    await verify(email, code);

    expect(await refusalOf(verify(email, code))).toBe("400 code_expired");
  });

  test("a pull needs an access token", async () => {
    expect(await refusalOf(api.pullRecords({}, asStranger(server)))).toBe("401 unauthorized");
  });

  test("a refresh can be repeated and gives the same successor", async () => {
    const session = await signIn(server);

    const [first, again] = [await refresh(session), await refresh(session)];

    expect(again.refreshToken).toBe(first.refreshToken);
  });

  test("a refresh token ends once its successor is used", async () => {
    const session = await signIn(server);

    await refresh(await refresh(session));

    expect(await refusalOf(refresh(session))).toBe("401 unauthorized");
  });

  test("signing out ends the session", async () => {
    const session = await signIn(server);

    await api.signOut({ refreshToken: session.refreshToken }, asStranger(server));

    expect(await refusalOf(refresh(session))).toBe("401 unauthorized");
  });

  test("saving defaults answers with the winner, and the stored ones win a tie", async () => {
    const { http } = await signIn(server);
    const stored = restamped(INITIAL_DEFAULTS, 1, { defaultLengthUnit: "cm" });
    await api.saveDefaults(stored, http);

    expect(await api.saveDefaults(restamped(INITIAL_DEFAULTS, 1), http)).toEqual(stored);
  });

  test("a pull carries the defaults", async () => {
    const { http } = await signIn(server);
    const defaults = restamped(INITIAL_DEFAULTS, 1, { parcelDivisor: 166 });

    await api.saveDefaults(defaults, http);

    expect(await api.pullRecords({}, http)).toMatchObject({ defaults });
  });

  test("another phone is told that its account was deleted", async () => {
    const { email, http } = await signIn(server);
    const other = await signIn(server, email);

    await api.deleteAccount(http);

    expect(await refusalOf(api.pullRecords({}, other.http))).toBe("410 account_deleted");
  });

  test("a deleted account's address gets a new account", async () => {
    const { email, http, user } = await signIn(server);

    await api.deleteAccount(http);

    expect((await signIn(server, email)).user.id).not.toBe(user.id);
  });
}
