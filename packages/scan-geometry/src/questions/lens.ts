import { aroundLog, type Question } from "../fit/assumptions.ts";
import type { ScanCase } from "../scanCase.ts";
import { focalPxOf, MAIN_LENS_MM } from "../space/camera.ts";

/** Metadata is rounded to a whole millimetre, and focusing moves the lens a little. */
const REPORTED_SPREAD = 0.02;
/** Some phones report a focal length that is 10 to 20% off. */
const MISREPORTED_SPREAD = 0.15;
/** Main cameras run from about 23 to 29 mm. */
const MAIN_LENS_SPREAD = 0.08;
/** Reaches from a 13 mm ultra-wide to a 3× zoom. */
const ANY_LENS_SPREAD = 0.55;

/** Which lens took the picture? */
export function lensQuestion({ focalPx, image }: ScanCase): Question {
  const lens = (chance: number, meanPx: number, spread: number) => ({
    chance,
    beliefs: { logFocal: aroundLog(meanPx, spread) },
  });
  const mainPx = focalPxOf(MAIN_LENS_MM, image);
  if (focalPx === null) {
    return [lens(0.92, mainPx, MAIN_LENS_SPREAD), lens(0.08, mainPx, ANY_LENS_SPREAD)];
  }
  return [
    lens(0.87, focalPx, REPORTED_SPREAD),
    lens(0.11, focalPx, MISREPORTED_SPREAD),
    lens(0.02, mainPx, ANY_LENS_SPREAD),
  ];
}
