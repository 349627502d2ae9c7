import { screen } from "@testing-library/react-native";
import { fill, press, startApp, startSignedIn } from "./runApp.tsx";

/** Class 100. */
export const PALLET = { Length: "48", Width: "40", Height: "48", "Weight per piece": "500" };

/** Opens Manual entry from Home and types into it. */
export async function startManualEntry(textByLabel = {}) {
  const app = await startSignedIn();
  await press("Manual entry");
  await screen.findByLabelText("Length");
  await fill(textByLabel);
  return app;
}

export const untilHome = () => screen.findByRole("button", { name: "New measurement" });

/** Kills the app once its writes so far have landed, and starts it again. */
export async function restart(phone) {
  await screen.unmountAsync();
  startApp(phone);
}
