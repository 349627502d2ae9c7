import {
  FACES,
  fitScan,
  pullFace,
  refitScan,
  startEnclosure,
  type Enclosure,
  type Face,
  type Fit,
  type PhoneHeightScale,
  type Pixel,
  type ScanCase,
} from "@cubeslip/scan-geometry";
import {
  awaitedCorner,
  isFace,
  marksOf,
  staysWithinPallet,
  withStep,
  type GripName,
  type Marking,
} from "./marking";
import { scaleOf } from "./scaleChoice";

/** A marking and what it comes to: a fit, an enclosure or a refusal, or as yet none of them. */
export interface Measured {
  marking: Marking;
  fit?: Fit;
  enclosure?: Enclosure;
  refused?: string;
}

/** The full fit, for when a finger lifts or a choice changes. */
export function measureMarking(marking: Marking, phoneHeight: PhoneHeightScale): Measured {
  const scan = scanCaseOf(marking, phoneHeight);
  if (!scan || awaitedCorner(marking)) return { marking };

  const result = marking.isBox ? fitScan(scan) : startEnclosure(scan);
  if ("refused" in result) return { marking, refused: result.refused };
  if ("handles" in result) return { marking, enclosure: withPulls(result, marking) };
  return { marking, fit: result };
}

/** The quick fit under a moving finger. Where the marks make no box, the last one stays. */
export function measureDrag(
  last: Measured,
  name: GripName,
  at: Pixel,
  phoneHeight: PhoneHeightScale,
): Measured {
  if (isFace(name))
    return { ...last, enclosure: last.enclosure && pullFace(last.enclosure, name, at) };
  const scan = scanCaseOf(withStep(last.marking, name, at), phoneHeight);
  if (!scan || !last.fit) return last;
  const fit = refitScan(scan, last.fit);
  return "refused" in fit ? last : { ...last, fit };
}

/** A load that stays within its pallet has the pallet's sides. */
export function pullableFaces(marking: Marking): readonly Face[] {
  return staysWithinPallet(marking) ? ["top"] : FACES;
}

/** Pulls are kept as places in the picture, so they outlast a moved floor mark or a new scale. */
function withPulls(start: Enclosure, marking: Marking): Enclosure {
  return marking.steps.reduce((enclosure, { name, at }) => {
    const face = pullableFaces(marking).find((each) => each === name);
    return face && at ? pullFace(enclosure, face, at) : enclosure;
  }, start);
}

function scanCaseOf(marking: Marking, phoneHeight: PhoneHeightScale): ScanCase | null {
  const { picture, gravity, focalPx } = marking.still;
  const scale = scaleOf(marking.choice, phoneHeight);
  if (!scale) return null;
  const onPallet = scale.kind === "pallet";
  return {
    handlingUnit: onPallet ? "pallet" : "other",
    image: { widthPx: picture.widthPx, heightPx: picture.heightPx },
    focalPx,
    gravity,
    marks: marksOf(marking),
    scale: onPallet ? { ...scale, loadWithin: staysWithinPallet(marking) } : scale,
  };
}
