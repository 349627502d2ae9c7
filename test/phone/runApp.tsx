import { randomUUID } from "node:crypto";
import { configure, fireEventAsync, render, screen } from "@testing-library/react-native";
import { getMockContext } from "expo-router/testing-library";
import { ExpoRoot } from "expo-router";
import { saveMeasurement } from "@/entities/measurement/model/measurementEdits";
import { fromRow, ROW_COLUMNS } from "@/entities/measurement/model/measurementRow";
import { createSessionStore } from "@/entities/session/model/sessionStore";
import { DeviceContext } from "@/shared/device";
import { openUserStorage } from "@/shared/storage";
import { testPhone } from "./testPhone.tsx";

// On an empty cache, a wait also covers Babel's work on the modules that a screen loads.
configure({ asyncUtilTimeout: 60_000 });

const routes = getMockContext("./apps/mobile/app");

/** Starts the app on its real routes. `screen.unmount()` kills it, and it can be started again. */
export function startApp(phone, location = "/") {
  // Not `renderRouter`: it turns fake timers on, and these tests wait for real SQLite and HTTP.
  render(
    <DeviceContext value={phone}>
      <ExpoRoot context={routes} location={location} />
    </DeviceContext>,
  );
}

/** Opens Home on a phone that is signed in and holds `measurements`, as yet unsent. */
export async function startSignedIn({
  phone = testPhone(),
  session = someSession(),
  measurements = [],
} = {}) {
  const sessions = createSessionStore(phone).getState();
  await sessions.restore();
  await sessions.begin(session);

  async function withStorage(work) {
    const storage = await openUserStorage(phone, session.user.id);
    return work(storage).finally(storage.close);
  }
  await withStorage(async ({ db }) => {
    for (const measurement of measurements)
      await saveMeasurement(db, measurement, Date.parse(measurement.updatedAt));
  });

  startApp(phone);
  await screen.findByLabelText("History");

  /** What the phone's database holds now, oldest first, deleted ones included. */
  const stored = () =>
    withStorage(async ({ db }) =>
      (await db.all(`SELECT ${ROW_COLUMNS} FROM measurements ORDER BY createdAt`)).map(fromRow),
    );
  return { phone, stored, withStorage };
}

function someSession() {
  return {
    accessToken: "access",
    refreshToken: "refresh",
    user: { id: randomUUID(), email: "dock@example.com" },
  };
}

/** Waits until the button with this label is there and enabled, and presses it. */
export async function press(name, role = "button") {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(title) {
  await fireEventAsync.press(await screen.findByLabelText(title));
}

/** Types into each labelled field in turn: `fill({ Length: "48", Width: "40" })`. */
export async function fill(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}
