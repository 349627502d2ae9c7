import { ExpoRoot } from "expo-router";
import { DeviceContext, type DeviceServices } from "@/shared/device";

const routes = require.context("../../app", true, /\.tsx$/);

/** The whole app, running on the device services that an entry point hands in. */
export function createApp(services: DeviceServices) {
  return function Cubeslip() {
    return (
      <DeviceContext value={services}>
        <ExpoRoot context={routes} />
      </DeviceContext>
    );
  };
}
