import { setImmediate } from "node:timers/promises";
import { lookAtBox } from "@cubeslip/scan-geometry/testing";
import { act, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { press, startSignedIn } from "../phone/runApp.tsx";
import { motionReadings, POSES } from "../support/motionReadings.ts";

export const PALLET_BOX = { rightIn: 48, leftIn: 40, heightIn: 48 };
export const PALLET_VIEW = lookAtBox(PALLET_BOX);

export const FLOOR_CORNERS = ["floorLeft", "floorNear", "floorRight"];
export const FIRST_FOUR = [...FLOOR_CORNERS, "topNear"];

/** From a fresh, signed-in app to the Scan screen. */
export async function openScan(phone) {
  const app = await startSignedIn({ phone });
  await press("New measurement");
  await screen.findByRole("heading", { name: "Scan" });
  await waitFor(() => expect(screen.queryAllByLabelText("Loading").length).toBe(0));
  return app;
}

/** On the live view: points the phone at a scene from `lookAtBox`. */
export async function aimAt(phone, view, { platform = "iOS", pose = "upright" } = {}) {
  await screen.findByRole("button", { name: "Tap the floor", disabled: false });
  Object.assign(phone.camera.picture, view.image);
  await act(async () =>
    motionReadings(platform, POSES[pose](view.gravity)).forEach(phone.motion.send),
  );
}

export async function holdPictureOf(phone, view, howHeld) {
  await aimAt(phone, view, howHeld);
  await press("Tap the floor");
  await screen.findByTestId("still");
}

/** A place in the view's picture, as the point on the still that shows it. */
export function onStill(view, [x, y]) {
  const ptPerPx = screen.getByTestId("still").props.style.width / view.image.widthPx;
  return { x: x * ptPerPx, y: y * ptPerPx };
}

export async function sendGesture(events) {
  // Gesture Handler takes up a render's callbacks one turn of the event loop later.
  await act(() => setImmediate());
  await act(async () => fireGestureHandler(getByGestureTestId("marking"), events));
}

/** One touch of the still: down at the first place, through the others, and up at the last. */
export async function touch(view, ...places) {
  await screen.findByTestId("still");
  const points = places.map((place) => onStill(view, place));
  await sendGesture([
    { state: State.BEGAN, ...points[0] },
    ...points.map((point) => ({ state: State.ACTIVE, ...point })),
    { state: State.END, ...points.at(-1) },
  ]);
}

export async function markCorners(view, names = FIRST_FOUR) {
  for (const name of names) await touch(view, view.marks[name]);
}

export async function capture() {
  await press("Capture");
  await screen.findByLabelText("Weight per piece");
}

/** From the live view to the form, with a 48 × 40 × 48 in pallet unless another view is given. */
export async function scanPallet(phone, view = PALLET_VIEW) {
  await holdPictureOf(phone, view);
  await markCorners(view);
  await capture();
}

/** The card's L, W and H in the unit shown; NaN for as long as there are none. */
export function shownSizes() {
  return screen
    .getAllByLabelText(/^Scanned (length|width|height): /)
    .map((size) => parseFloat(size.props["aria-label"].split(": ")[1]));
}

export function worstError(trueSizes) {
  return Math.max(...shownSizes().map((size, index) => Math.abs(size - trueSizes[index])));
}
