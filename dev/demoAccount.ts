import { runStatement } from "./database.ts";
import { sampleMeasurements } from "./sampleMeasurements.ts";
import { forgetSignInLimits, post, signInByEmail, type RunningServer } from "./runningServer.ts";

export const DEMO_EMAIL = "demo@cubeslip.test";

/** On the first start, makes an account with three months of sample records, as a phone would. */
export async function fillDemoAccount(server: RunningServer): Promise<void> {
  const existing = await runStatement(server.databaseUrl, "SELECT FROM users WHERE email = $1", [
    DEMO_EMAIL,
  ]);
  if (existing.rowCount) return;

  const { accessToken } = await signInByEmail(server, DEMO_EMAIL);
  await post(server, "/sync/push", sampleMeasurements(400, { days: 90 }), {
    authorization: `Bearer ${accessToken}`,
  });
  await forgetSignInLimits(server);
}
