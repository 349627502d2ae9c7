import { faultIn, missingMarks, usablePartOf } from "./checkScan.ts";
import { advise } from "./fit/advise.ts";
import { conclude } from "./fit/conclude.ts";
import { expectedMarks, type ExpectedMarks } from "./fit/expectedMarks.ts";
import { explain } from "./fit/explain.ts";
import { refine, type Explanation } from "./fit/refine.ts";
import { FULL_SAMPLE_COUNT } from "./fit/sample.ts";
import { boundsOf, cameraOf } from "./fit/scene.ts";
import type { PhoneHeightSample } from "./learnPhoneHeight.ts";
import { hasLoad } from "./questions/load.ts";
import { CONFIDENT, SIDES, type Reading, type Refusal } from "./reading.ts";
import type { ScanCase } from "./scanCase.ts";
import { lengthSideOf, outlineOf } from "./space/box.ts";

/** Something that no explanation allows for can always be wrong. */
const HIGHEST_CONFIDENCE = 0.99;
/** The work that a refit may do during a drag: as much as fits in half a frame. */
const DRAG = { explanations: 5, sampleCount: 120 };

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
  const fit = readFit(scan, explain(scan), FULL_SAMPLE_COUNT, HIGHEST_CONFIDENCE);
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
    .flatMap(({ assumed, scene }) => refine(scan, assumed, scene) ?? [])
    .sort((a, b) => b.logWeight - a.logWeight);
  return readFit(scan, followed, DRAG.sampleCount, highestConfidence);
}

/** All of a scan that a drag leaves alone. */
function settingOf(scan: ScanCase): string {
  const { image, focalPx, gravity, scale } = scan;
  return JSON.stringify([image.widthPx, image.heightPx, focalPx, gravity, scale, hasLoad(scan)]);
}

function readFit(
  scan: ScanCase,
  explanations: Explanation[],
  sampleCount: number,
  highestConfidence: number,
): Fit | Refusal {
  const findings = conclude(scan, explanations, SIDES, sampleCount);
  if ("refused" in findings) return findings;

  const { best, measured } = findings;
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
    advice: confidence < CONFIDENT ? advise(scan, findings, expected) : null,
    expectedMarks: expected,
    phoneHeight: { ...measured.phone, confidence, scaleKind: scan.scale.kind },
    basis: {
      setting: settingOf(scan),
      explanations: explanations.slice(0, DRAG.explanations),
      highestConfidence,
    },
  };
}
