import { faultIn, missingMarks, usablePartOf } from "./checkScan.ts";
import { advise } from "./fit/advice.ts";
import { expectedMarks, type ExpectedMarks } from "./fit/expectedMarks.ts";
import { explain } from "./fit/explain.ts";
import { NO_BOX_FITS, reasonToRefuse } from "./fit/judge.ts";
import { measure } from "./fit/measure.ts";
import { refine, type Explanation } from "./fit/refine.ts";
import { fixedDeviates, sample } from "./fit/sample.ts";
import { boundsOf, cameraOf } from "./fit/scene.ts";
import type { PhoneHeightSample } from "./learnPhoneHeight.ts";
import { CONFIDENT, type Reading, type Refusal } from "./reading.ts";
import type { ScanCase } from "./scanCase.ts";
import { lengthSideOf, outlineOf } from "./space/box.ts";

/** 600 samples put a confidence within about 0.02. */
const FULL_DEVIATES = fixedDeviates(300);
const DRAG_DEVIATES = FULL_DEVIATES.slice(0, 80);
/** As many as fit in a frame. */
const DRAG_EXPLANATIONS = 5;

export type Fit = Reading & {
  /** Where the fit expects each corner that is not marked yet. These are offers, not evidence. */
  expectedMarks: ExpectedMarks;
  /** Keep it for `learnPhoneHeight` when the scan is captured. */
  phoneHeight: PhoneHeightSample;
  /** What `refitScan` starts from. Not for showing or storing. */
  basis: { setting: string; explanations: Explanation[]; highestConfidence: number };
};

/** The full fit: call it when a mark is placed or released, or the scale changes. */
export function fitScan(given: ScanCase): Fit | Refusal {
  const scan = usablePartOf(given);
  const refused = faultIn(scan) ?? missingMarks(scan.marks);
  if (refused) return { refused };
  const fit = readFit(scan, explain(scan), FULL_DEVIATES, 1);
  if ("refused" in fit) return fit;
  return { ...fit, basis: { ...fit.basis, highestConfidence: fit.confidence } };
}

/**
 * The cheap fit while a mark is dragged. It follows only the best explanations of `previous`, a
 * full fit or an earlier refit, so it never claims more confidence than the last full fit did.
 */
export function refitScan(given: ScanCase, previous: Fit): Fit | Refusal {
  const scan = usablePartOf(given);
  const { setting, explanations, highestConfidence } = previous.basis;
  if (settingOf(scan) !== setting) return fitScan(scan);
  const refused = faultIn(scan) ?? missingMarks(scan.marks);
  if (refused) return { refused };
  const followed = explanations
    .map(({ assumed, scene }) => refine(scan, assumed, scene))
    .filter(({ logWeight }) => Number.isFinite(logWeight))
    .sort((a, b) => b.logWeight - a.logWeight);
  return readFit(scan, followed, DRAG_DEVIATES, highestConfidence);
}

/** All of a scan that a drag leaves alone. */
function settingOf({ handlingUnit, image, focalPx, gravity, scale }: ScanCase): string {
  return JSON.stringify([handlingUnit, image.widthPx, image.heightPx, focalPx, gravity, scale]);
}

function readFit(
  scan: ScanCase,
  explanations: Explanation[],
  deviates: number[][],
  highestConfidence: number,
): Fit | Refusal {
  const [best] = explanations;
  if (!best) return { refused: NO_BOX_FITS };
  const samples = sample(explanations, deviates);
  const measured = measure(samples, scan.scale);
  const refused = reasonToRefuse(scan, best, samples, measured);
  if (refused) return { refused };

  const confidence = Math.min(measured.confidence, highestConfidence);
  const bounds = boundsOf(best.scene);
  const expected = expectedMarks(scan, best);
  return {
    lengthIn: measured.sizesIn.length,
    widthIn: measured.sizesIn.width,
    heightIn: measured.sizesIn.height,
    marginIn: measured.marginIn,
    confidence,
    lengthSide: lengthSideOf(bounds),
    outline: outlineOf(cameraOf(best.scene, scan.image), bounds),
    advice: confidence < CONFIDENT ? advise(scan, samples, measured, expected) : null,
    expectedMarks: expected,
    phoneHeight: { ...measured.phone, confidence, scaleKind: scan.scale.kind },
    basis: {
      setting: settingOf(scan),
      explanations: explanations.slice(0, DRAG_EXPLANATIONS),
      highestConfidence,
    },
  };
}
