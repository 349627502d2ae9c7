import { lookAtBox } from "@cubeslip/scan-geometry/testing";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { untilHome } from "../phone/form.ts";
import { fill, press, startSignedIn } from "../phone/runApp.tsx";
import {
  aimAt,
  capture,
  FIRST_FOUR,
  FLOOR_CORNERS,
  holdPictureOf,
  markCorners,
  onStill,
  openScan,
  PALLET_VIEW,
  sendGesture,
  shownSizes,
  touch,
  worstError,
} from "./scanSteps.tsx";

const LOW_CONFIDENCE = "Low confidence – verify or re-scan";

function placeOf(view, x, y, z) {
  const pixel = view.project({ x, y, z });
  return [pixel.x, pixel.y];
}

async function startMarking(view = PALLET_VIEW, corners = FIRST_FOUR) {
  const app = await openScan();
  await holdPictureOf(app.phone, view);
  await markCorners(view, corners);
  return app;
}

async function chooseScale(kind, textByLabel = {}) {
  await press(/^Scale: /);
  await press(kind);
  await fill(textByLabel);
  await press("Done");
}

test("a first-time user saves a standard pallet in eight touches and its weight", async () => {
  const { phone, stored } = await startSignedIn();
  const touches = [
    () => press("New measurement"),
    () => aimAt(phone, PALLET_VIEW).then(() => press("Tap the floor")),
    ...FIRST_FOUR.map((name) => () => touch(PALLET_VIEW, PALLET_VIEW.marks[name])),
    () => press("Capture"),
    () => fill({ "Weight per piece": "500" }).then(() => press("Save")),
  ];

  for (const makeTouch of touches) await makeTouch();
  await untilHome();

  expect(touches).toHaveLength(8);
  expect(await stored()).toMatchObject([
    { captureMethod: "ar", freightClass: "100", snapshotRef: expect.any(String) },
  ]);
});

test("the record keeps the sizes and margins that were shown, and the box's outline", async () => {
  const { stored } = await startMarking();
  const [lengthIn, widthIn, heightIn] = shownSizes();
  const margin = screen.getByLabelText(/^Scanned height/).props["aria-label"].split("± ")[1];

  await capture();
  await fill({ "Weight per piece": "500" });
  await press("Save");
  await untilHome();

  const scan = {
    scale: "pallet",
    marginIn: { height: parseFloat(margin) },
    outline: PALLET_VIEW.image,
  };
  expect(await stored()).toMatchObject([{ lengthIn, widthIn, heightIn, scan }]);
});

test("the box and Capture come with the fourth mark, and go with Undo", async () => {
  await startMarking();
  expect(screen.getByTestId("measured-box")).toBeOnTheScreen();

  await press("Undo");

  expect(screen.queryByTestId("measured-box")).toBeNull();
  expect(screen.getByRole("button", { name: "Capture" })).toBeDisabled();
});

test("a mark lands where the finger lifts, not where it touched", async () => {
  await startMarking(PALLET_VIEW, FLOOR_CORNERS);

  await touch(PALLET_VIEW, placeOf(PALLET_VIEW, 0, 0, 30), PALLET_VIEW.marks.topNear);

  expect(shownSizes()[2]).toBe(48);
});

test("dragging a mark changes the size", async () => {
  await startMarking();

  await touch(PALLET_VIEW, PALLET_VIEW.marks.topNear, placeOf(PALLET_VIEW, 0, 0, 36));

  expect(shownSizes()[2]).toBeCloseTo(36, 0);
});

test("a pinch places no mark", async () => {
  await startMarking(PALLET_VIEW, []);

  await sendGesture([
    { state: State.BEGAN, x: 100, y: 100 },
    { state: State.FAILED, x: 100, y: 100, numberOfPointers: 2 },
  ]);

  expect(screen.getByRole("heading", { name: "Mark the left floor corner" })).toBeOnTheScreen();
});

test.each(["Back", "Manual entry"])(
  "%s asks first, and Keep marking keeps the marks",
  async (button) => {
    const { phone } = await startMarking();
    phone.dialogs.confirm.mockResolvedValue(false);

    await press(button);

    expect(screen.getByTestId("measured-box")).toBeOnTheScreen();
  },
);

test("Capture asks no question", async () => {
  const { phone } = await startMarking();

  await capture();

  expect(phone.dialogs.confirm).not.toHaveBeenCalled();
});

test("a screen reader can nudge a mark", async () => {
  await startMarking();
  const mark = screen.getByLabelText("Mark on the near top corner");

  await fireEventAsync(mark, "accessibilityAction", { nativeEvent: { actionName: "up" } });

  expect(StyleSheet.flatten(mark.props.style).top).toBeCloseTo(
    onStill(PALLET_VIEW, PALLET_VIEW.marks.topNear).y - 2,
  );
});

test("one tap makes a load within its pallet read exactly 48 × 40", async () => {
  await startMarking();

  await press("Within pallet");

  expect(shownSizes().slice(0, 2)).toEqual([48, 40]);
});

test("crossed marks say what to do, and cannot be captured", async () => {
  await startMarking(PALLET_VIEW, ["floorRight", "floorNear", "floorLeft", "topNear"]);

  expect(screen.getByRole("alert")).toHaveTextContent(/crossed/);
  expect(screen.getByRole("button", { name: "Capture" })).toBeDisabled();
});

test("a carton is measured by a sheet of paper beside it", async () => {
  const view = lookAtBox(
    { rightIn: 18, leftIn: 14, heightIn: 12 },
    { phoneHeightIn: 40, fill: 0.55 },
  );
  await startMarking(view);

  await chooseScale("Paper sheet");
  for (const [x, y] of [
    [-3, -2],
    [8, -2],
    [8, -10.5],
    [-3, -10.5],
  ])
    await touch(view, placeOf(view, x, y, 0));

  expect(worstError([18, 14, 12])).toBeLessThan(0.5);
});

test("the next scan keeps the known edge as its scale, but never its length", async () => {
  await startMarking();
  await chooseScale("Known edge", { "Edge length": "3 ft 4 in" });
  expect(screen.getByLabelText("Scale: Left edge, 40 in")).toBeOnTheScreen();

  await capture();
  await fill({ "Weight per piece": "500" });
  await press("Save & next");

  expect(await screen.findByLabelText("Scale: Left edge, Not set")).toBeOnTheScreen();
});

test("an edge length that is no length gets an error beside it", async () => {
  await openScan();

  await chooseScale("Known edge", { "Edge length": "0" });

  expect(screen.getByRole("alert")).toHaveTextContent("Enter 1 to 600 in.");
});

test("a phone height that is not learnt yet warns, and says what would help", async () => {
  await startMarking();

  await chooseScale("Phone height");

  expect(screen.getByText(LOW_CONFIDENCE)).toBeOnTheScreen();
  expect(screen.getByText(/Use a pallet, a sheet or a known edge/)).toBeOnTheScreen();
});

test("an odd load stays doubtful until a picture from the next corner agrees", async () => {
  const { phone } = await startMarking(PALLET_VIEW, FLOOR_CORNERS);
  const nextView = lookAtBox({ rightIn: 40, leftIn: 48, heightIn: 48 });

  await press("Not a box");
  await touch(PALLET_VIEW, placeOf(PALLET_VIEW, 24, 20, 30), placeOf(PALLET_VIEW, 24, 20, 48));
  expect(screen.getByText(LOW_CONFIDENCE)).toBeOnTheScreen();

  await press("2nd view");
  await holdPictureOf(phone, nextView);
  await markCorners(nextView, FLOOR_CORNERS);
  await touch(nextView, placeOf(nextView, 20, 24, 30), placeOf(nextView, 20, 24, 48));

  expect(screen.getByText(/% confidence$/)).toBeOnTheScreen();
});

test("the first picture can be gone back to, with its sizes", async () => {
  await startMarking(PALLET_VIEW, FLOOR_CORNERS);
  await press("Not a box");
  await touch(PALLET_VIEW, placeOf(PALLET_VIEW, 24, 20, 30), placeOf(PALLET_VIEW, 24, 20, 48));
  const sizes = shownSizes();
  await press("2nd view");

  await press("Back to the first picture");

  expect(shownSizes()).toEqual(sizes);
});

describe("when the snapshot cannot be kept", () => {
  async function captureOnFullPhone({ goesOn }) {
    const { phone } = await startMarking();
    jest.spyOn(phone.crypto, "sha256").mockRejectedValueOnce(new Error("Out of memory."));
    phone.dialogs.confirm.mockResolvedValue(goesOn);
    await press("Capture");
    await waitFor(() => expect(phone.dialogs.confirm).toHaveBeenCalled());
  }

  test("the person is asked, and can go on with the sizes alone", async () => {
    await captureOnFullPhone({ goesOn: true });

    expect(await screen.findByLabelText("Height")).toHaveDisplayValue("48");
  });

  test("the person can stay, and capture again", async () => {
    await captureOnFullPhone({ goesOn: false });

    await capture();

    expect(screen.getByLabelText("Height")).toHaveDisplayValue("48");
  });
});
