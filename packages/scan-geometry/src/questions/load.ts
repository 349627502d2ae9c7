import { around, type Answer, type Question } from "../fit/assumptions.ts";
import { DECK_MARKS, TOP_MARKS, type ScanCase } from "../scanCase.ts";

/** Cartons that were sized for the pallet. Each belief is inches past one of its edges. */
const FLUSH = around(0, 0.4);
/** Stacked by hand to the pallet's edges. */
const CLOSE = around(0, 1.5);
/** Mixed cartons, or a load that has shifted. */
const LOOSE = around(0, 3.5);
/** Kept back from the edges, as carriers ask. */
const SET_BACK = around(-2, 1.5);
/** One machine or a few cartons in the middle of the deck. */
const SMALL = around(-8, 5);
/** Long goods, or anything else that owes nothing to the pallet's size. */
const UNRELATED = around(0, 10);

/** Whether the top marks are on a load that need not match the floor marks beneath it. */
export function hasLoad({ handlingUnit, scale, marks }: ScanCase): boolean {
  const onPallet =
    handlingUnit === "pallet" || scale.kind === "pallet" || DECK_MARKS.some((name) => marks[name]);
  return onPallet && TOP_MARKS.some((name) => marks[name]);
}

/** How closely does the load follow its pallet? Saying that it stays within can be a mistake. */
export function loadQuestion(scan: ScanCase): Question {
  if (!hasLoad(scan)) return [{ chance: 1 }];
  if (scan.scale.kind === "pallet" && scan.scale.loadWithin) {
    return [
      load(0.55, FLUSH),
      load(0.35, SET_BACK),
      load(0.05, SMALL),
      load(0.04, LOOSE),
      load(0.01, UNRELATED),
    ];
  }
  return [
    load(0.58, CLOSE),
    load(0.2, FLUSH),
    load(0.17, LOOSE),
    load(0.03, SMALL),
    load(0.02, UNRELATED),
  ];
}

function load(chance: number, past: typeof FLUSH): Answer {
  return {
    chance,
    beliefs: { pastNearLeft: past, pastNearRight: past, pastFarLeft: past, pastFarRight: past },
  };
}
