import { CORNER_WORDS } from "../cornerWords.ts";
import { DECK_MARKS, FLOOR_MARKS, TOP_MARKS, type ScanCase } from "../scanCase.ts";
import { shareOf } from "../statistics.ts";
import { placedMarks } from "./corners.ts";
import type { ExpectedMarks } from "./expectedMarks.ts";
import { SEEMS_TO_OVERHANG, type Findings } from "./judge.ts";
import { isGuessed } from "./measure.ts";

/** A suspicion this strong is worth the person's time. */
const WORTH_CHECKING = 0.2;
/** Marks that span less of the picture than this leave much of its sharpness unused. */
const SMALL_IN_PICTURE = 0.4;

export const GUESSED_HEIGHT_ADVICE =
  "Your phone's height is only a guess so far. Use a pallet, a sheet or a known edge as the scale.";

/** The one thing most likely to make a doubtful scan confident. */
export function advise(
  scan: ScanCase,
  { samples, measured }: Findings,
  expected: ExpectedMarks,
): string {
  if (isGuessed(scan.scale)) return GUESSED_HEIGHT_ADVICE;
  if (shareOf(samples, ({ assumed }) => assumed.otherPallet) > WORTH_CHECKING) {
    return "Check that the pallet is the size that you chose.";
  }
  const stray = placedMarks(scan.marks).find(
    ({ name }) => shareOf(samples, ({ assumed }) => assumed.strayMark === name) > WORTH_CHECKING,
  );
  if (stray) return `Check the mark on the ${CORNER_WORDS[stray.name]}.`;
  if (measured.seemsToOverhang) return SEEMS_TO_OVERHANG;
  const unmarked = [...FLOOR_MARKS, ...TOP_MARKS, ...DECK_MARKS].find(
    (name) => expected[name]?.visible,
  );
  if (unmarked) return `Mark the ${CORNER_WORDS[unmarked]} too.`;
  if (spanOfMarks(scan) < SMALL_IN_PICTURE)
    return "Retake from closer, so that the unit fills the picture.";
  if (scan.scale.kind === "sheet" || scan.scale.kind === "phoneHeight") {
    return "Use one known edge as the scale: it is surer for a unit of this size.";
  }
  return "Drag each mark exactly onto its corner, or retake from off a corner with the phone still.";
}

function spanOfMarks({ marks, image }: ScanCase): number {
  const placed = placedMarks(marks, [...FLOOR_MARKS, ...TOP_MARKS]);
  const span = (values: number[]) => Math.max(...values) - Math.min(...values);
  return Math.max(
    span(placed.map(({ x }) => x)) / image.widthPx,
    span(placed.map(({ y }) => y)) / image.heightPx,
  );
}
