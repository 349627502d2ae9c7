// Remakes the README's pictures from the browser preview: `npm run screenshots`.
import { post } from "../../dev/runningServer.ts";
import { sampleMeasurements } from "../../dev/sampleMeasurements.ts";
import { startPreview } from "./startPreview.ts";
import { field, markPallet, openTab, signInByEmail, tap } from "./steps.ts";

const EMAIL = "dock@example.com";
const SETTLE_MS = 1500;

const preview = await startPreview();
try {
  const { accessToken } = await preview.server.signIn(EMAIL);
  await post({ apiUrl: preview.server.url }, "/sync/push", sampleMeasurements(400, { days: 45 }), {
    authorization: `Bearer ${accessToken}`,
  });

  const page = await preview.openPhone({ deviceScaleFactor: 2 });
  async function take(name) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await signInByEmail(page, preview.server, EMAIL);
  await markPallet(page);
  await take("scan");
  await tap(page, "Capture");
  await field(page, "Weight per piece").fill("610");
  await take("result");
  await field(page, "Reference / PRO").fill("482-190337");
  await tap(page, "Save");
  await take("home");
  await page.emulateMedia({ colorScheme: "dark" });
  await openTab(page, "Dashboard");
  await take("dashboard");
} finally {
  await preview.close();
}
