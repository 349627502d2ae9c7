import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { putMeasurements } from "@/entities/measurement/model/measurementRow";
import { openUserStorage } from "@/shared/storage";
import { nodeDevice } from "./nodeDevice.ts";

/** A user's storage that holds these measurements and lasts for one test. */
export async function storageWith(measurements = []) {
  const folder = mkdtempSync(join(tmpdir(), "cubeslip-storage-"));
  const device = nodeDevice(folder);
  const storage = await openUserStorage(device, "user");
  onTestFinished(async () => {
    await storage.close();
    rmSync(folder, { recursive: true });
  });
  const put = (more) => storage.db.write([], (tx) => putMeasurements(tx, more, "synced"));
  await put(measurements);
  return { ...storage, device, put };
}
