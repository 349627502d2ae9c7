import { sessionSchema } from "../apps/server/src/auth/session/sessionSchema.ts";
import { runStatement } from "./database.ts";

/** A server that `npm run dev` or a test has started, as seen from outside. */
export interface RunningServer {
  apiUrl: string;
  databaseUrl: string;
  mailbox: { emailsTo(address: string): Promise<{ text?: string }[]> };
}

/** Signs in as a person would, by the emailed code. Each call is a new session. */
export async function signInByEmail(server: RunningServer, email: string) {
  await forgetSignInLimits(server);
  await post(server, "/auth/start", { email });
  const code = await lastCode(server, email);
  return sessionSchema.parse(await post(server, "/auth/verify", { email, code }));
}

/** The sign-in code in the newest email to an address. */
export async function lastCode({ mailbox }: RunningServer, email: string): Promise<string> {
  const code = (await mailbox.emailsTo(email)).at(-1)?.text?.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code has been emailed to ${email}.`);
  return code;
}

/** Lets the next phone ask for a code without waiting its minute. */
export async function forgetSignInLimits({ databaseUrl }: RunningServer): Promise<void> {
  await runStatement(databaseUrl, "TRUNCATE sign_in_counters");
}

export async function post(
  { apiUrl }: Pick<RunningServer, "apiUrl">,
  path: string,
  body: object,
  headers: Record<string, string> = {},
): Promise<unknown> {
  const answer = await fetch(apiUrl + path, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  if (!answer.ok) throw new Error(`${path} answered ${await answer.text()}`);
  return answer.json();
}
