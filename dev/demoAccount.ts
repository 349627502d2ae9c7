import { create } from "axios";
import { Pool } from "pg";
import type { Mailbox } from "./mailbox.ts";
import { sampleMeasurements } from "./sampleMeasurements.ts";

export const DEMO_EMAIL = "demo@cubeslip.test";

interface RunningServer {
  apiUrl: string;
  databaseUrl: string;
  mailbox: Mailbox;
}

/** On the first start, makes an account with three months of sample records, as a phone would. */
export async function fillDemoAccount({
  apiUrl,
  databaseUrl,
  mailbox,
}: RunningServer): Promise<void> {
  const db = new Pool({ connectionString: databaseUrl });
  try {
    const existing = await db.query("SELECT FROM users WHERE email = $1", [DEMO_EMAIL]);
    if (existing.rowCount) return;

    const http = create({ baseURL: apiUrl, proxy: false });
    await http.post("/auth/start", { email: DEMO_EMAIL });
    const code = await mailbox.lastCode(DEMO_EMAIL);
    const { data } = await http.post<{ accessToken: string }>("/auth/verify", {
      email: DEMO_EMAIL,
      code,
    });
    await http.post("/sync/push", sampleMeasurements(400, { days: 90 }), {
      headers: { authorization: `Bearer ${data.accessToken}` },
    });
    // Or the developer would wait a minute for a code of their own.
    await db.query("DELETE FROM sign_in_counters");
  } finally {
    await db.end();
  }
}
