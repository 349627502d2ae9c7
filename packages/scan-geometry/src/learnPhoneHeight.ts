import { CONFIDENT } from "./reading.ts";
import type { PhoneHeightScale, Scale } from "./scanCase.ts";
import { median, sum } from "./statistics.ts";

/** How high a standing adult holds a phone to take a picture. */
export const USUAL_PHONE_HEIGHT_IN = 55;
export const DEFAULT_PHONE_HEIGHT: PhoneHeightScale = {
  kind: "phoneHeight",
  heightIn: USUAL_PHONE_HEIGHT_IN,
  learnt: false,
};

/** Any lower, the unit stood on a bench or the person crouched; any higher, they were on a step. */
const STANDING_IN = { lowest: 40, highest: 76 };
/** A small carton can read as confident while it says little about the phone's height. */
const WIDEST_USEFUL_MARGIN_IN = 6;
/** Fewer cannot show whether the person keeps to one height. */
const FEWEST_SCANS = 3;
/** Only the latest count, so that a phone that changes hands learns again. */
const LATEST_SCANS = 10;

/** What one scan showed of the phone's height above the surface that the unit stood on. */
export type PhoneHeightSample = {
  heightIn: number;
  marginIn: number;
  /** The scan's own confidence and kind of scale. */
  confidence: number;
  scaleKind: Scale["kind"];
};

/** Whether a sample is worth keeping for `learnPhoneHeight`. */
export function teachesPhoneHeight(sample: PhoneHeightSample): boolean {
  return (
    sample.scaleKind !== "phoneHeight" &&
    sample.confidence >= CONFIDENT &&
    sample.marginIn <= WIDEST_USEFUL_MARGIN_IN &&
    sample.heightIn >= STANDING_IN.lowest &&
    sample.heightIn <= STANDING_IN.highest
  );
}

/** The scale that a person's earlier scans, oldest first, give: the default until enough teach. */
export function learnPhoneHeight(samples: readonly PhoneHeightSample[]): PhoneHeightScale {
  const heightsIn = samples
    .filter(teachesPhoneHeight)
    .slice(-LATEST_SCANS)
    .map((sample) => sample.heightIn);
  const count = heightsIn.length;
  if (count < FEWEST_SCANS) return DEFAULT_PHONE_HEIGHT;
  const heightIn = median(heightsIn);
  const variance = sum(heightsIn.map((each) => (each - heightIn) ** 2)) / (count - 1);
  // The next scan differs from the person's true habit, and so does the median of a few.
  const spreadIn = Math.sqrt(variance * (1 + 1 / count));
  return { kind: "phoneHeight", heightIn, learnt: true, spreadIn };
}
