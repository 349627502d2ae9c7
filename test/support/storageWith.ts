import { onTestFinished } from "vitest";
import { putMeasurements } from "@/entities/measurement/model/measurementRow";
import { openUserStorage } from "@/shared/storage";
import { nodeDevice } from "./nodeDevice.ts";

/** A user's storage that holds these measurements and lasts for one test. */
export async function storageWith(measurements = []) {
  const device = nodeDevice();
  const storage = await openUserStorage(device, "user");
  onTestFinished(async () => {
    await storage.close();
    device.deleteFiles();
  });
  const put = (more) => storage.db.write([], (tx) => putMeasurements(tx, more, "synced"));
  await put(measurements);
  return { ...storage, device, put };
}
