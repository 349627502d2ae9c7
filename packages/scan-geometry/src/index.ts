export { CORNER_WORDS } from "./cornerWords.ts";
export { crossCheck } from "./enclosure/crossCheck.ts";
export type { Enclosure } from "./enclosure/enclosure.ts";
export { FACES, type Face } from "./enclosure/faces.ts";
export { pullFace } from "./enclosure/pullFace.ts";
export { startEnclosure } from "./enclosure/startEnclosure.ts";
export type { ExpectedMark, ExpectedMarks } from "./fit/expectedMarks.ts";
export { fitScan, refitScan, type Fit } from "./fitScan.ts";
export { floorGrid, type GridLine } from "./floorGrid.ts";
export {
  learnPhoneHeight,
  teachesPhoneHeight,
  type PhoneHeightSample,
} from "./learnPhoneHeight.ts";
export {
  CONFIDENT,
  type Outline,
  type OutlineCorners,
  type Reading,
  type Refusal,
} from "./reading.ts";
export { roundSize } from "./roundSize.ts";
export * from "./scanCase.ts";
export { focalPxOf } from "./space/camera.ts";
