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
