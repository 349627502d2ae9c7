import { lookAtBox } from "@cubeslip/scan-geometry/testing";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState } from "react-native";
import { fill, press } from "../phone/runApp.tsx";
import { testPhone } from "../phone/testPhone.tsx";
import { motionReadings, POSES } from "../support/motionReadings.ts";
import {
  aimAt,
  holdPictureOf,
  markCorners,
  openScan,
  PALLET_BOX,
  PALLET_VIEW,
  scanPallet,
  worstError,
} from "./scanSteps.tsx";

const WIDE_VIEW = lookAtBox(PALLET_BOX, { image: { widthPx: 1600, heightPx: 1200 }, rollDeg: 4 });
const TALL_VIEW = lookAtBox(PALLET_BOX, { rollDeg: 4 });

function phoneWith(part, changes) {
  const phone = testPhone();
  Object.assign(phone[part], changes);
  return phone;
}

test.each([
  ["iOS", "upright", TALL_VIEW],
  ["iOS", "top to the left", WIDE_VIEW],
  ["Android", "upright", TALL_VIEW],
  ["Android", "top to the right", WIDE_VIEW],
])("a pallet is measured with readings from %s, held %s", async (platform, pose, view) => {
  const { phone } = await openScan();

  await holdPictureOf(phone, view, { platform, pose });
  await markCorners(view);

  expect(worstError([48, 40, 48])).toBeLessThanOrEqual(1);
});

test("the live view draws the floor and coaches as the phone moves", async () => {
  const { phone } = await openScan();
  await aimAt(phone, PALLET_VIEW);
  expect(screen.getByTestId("floor-plane")).toBeOnTheScreen();

  await aimAt(phone, { ...PALLET_VIEW, gravity: [0, 0.8, -0.6] });

  expect(screen.getByText("Aim lower, to show the floor")).toBeOnTheScreen();
});

test("the guide shows until the first scan, and again on request", async () => {
  const guide = () => screen.queryByText("3. Mark four corners");
  const { phone } = await openScan();
  expect(guide()).toBeOnTheScreen();

  await scanPallet(phone);
  await fill({ "Weight per piece": "500" });
  await press("Save & next");
  await screen.findByRole("button", { name: "Tap the floor" });
  expect(guide()).toBeNull();

  await press("How to scan");
  expect(guide()).toBeOnTheScreen();
});

test("a notice takes the guide's place, as the card has room for one", async () => {
  await openScan(phoneWith("motion", { present: false }));

  await screen.findByText("This phone has no motion sensors");

  expect(screen.queryByText("3. Mark four corners")).toBeNull();
});

test("a phone that turns before the still arrives asks for a retake", async () => {
  const { phone } = await openScan();
  await aimAt(phone, PALLET_VIEW);
  const turning = motionReadings("iOS", POSES.upright(PALLET_VIEW.gravity), [0, 40, 0]);
  phone.camera.duringCapture = async () => turning.forEach(phone.motion.send);

  await press("Tap the floor");

  expect(await screen.findByText("The phone moved")).toBeOnTheScreen();
  expect(screen.queryByTestId("still")).toBeNull();
});

test("a failed capture explains itself, and the next try works", async () => {
  const duringCapture = jest.fn().mockRejectedValueOnce(new Error("The camera is busy."));
  const { phone } = await openScan(phoneWith("camera", { duringCapture }));

  await press("Tap the floor");
  expect(await screen.findByText("The camera took no picture")).toBeOnTheScreen();

  await holdPictureOf(phone, PALLET_VIEW);
  expect(screen.getByText("Mark the left floor corner")).toBeOnTheScreen();
});

test("a phone without a camera says so and offers Manual entry", async () => {
  await openScan(phoneWith("camera", { present: false }));
  await screen.findByText("No camera to use");

  await press("Manual entry");

  expect(await screen.findByLabelText("Length")).toHaveDisplayValue("");
});

test("the camera starts on coming back from Settings with permission", async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { phone } = await openScan(phoneWith("camera", { allowed: false }));
  await press("Open Settings");

  phone.camera.allowed = true;
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener("active");
  });

  expect(await screen.findByTestId("viewfinder")).toBeOnTheScreen();
});

test("a phone without motion sensors says so, and still scans", async () => {
  await openScan(phoneWith("motion", { present: false }));
  await screen.findByText("This phone has no motion sensors");

  await press("Tap the floor");
  await markCorners(PALLET_VIEW);

  expect(worstError([48, 40, 48])).toBeLessThanOrEqual(2);
});

test("readings from sensors that the phone calls unavailable are not used", async () => {
  const { phone } = await openScan(phoneWith("motion", { present: false }));

  await aimAt(phone, PALLET_VIEW);

  expect(screen.queryByTestId("floor-plane")).toBeNull();
});

test("a covered Scan screen lets go of the camera, the sensors and the display", async () => {
  const stopListening = jest.fn();
  const { phone } = await openScan(phoneWith("motion", { listen: () => stopListening }));
  await aimAt(phone, PALLET_VIEW);
  const [{ value: letSleep }] = phone.system.keepAwake.mock.results;
  expect(letSleep).not.toHaveBeenCalled();

  await act(async () => router.push("/export"));

  expect(screen.queryByTestId("viewfinder", { includeHiddenElements: true })).toBeNull();
  expect(stopListening).toHaveBeenCalledTimes(1);
  expect(letSleep).toHaveBeenCalledTimes(1);
});
