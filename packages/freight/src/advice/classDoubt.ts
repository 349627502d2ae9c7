import { compareClasses, type ClassTable } from "../rating/classTable.ts";
import { rateFreight, type Load } from "../rating/rateFreight.ts";
import type { SideMargins } from "../record/scanEvidence.ts";
import { SIDES, type Side } from "../units.ts";

/** A dearer class that the true sizes could have, and the side most worth checking with a tape. */
export type ClassDoubt = {
  freightClass: string;
  side: Side;
  /** How much longer that side could be. */
  marginIn: number;
  /** Whether that margin is the scan's, or the inch allowed for a typed height. */
  cause: "scanMargin" | "typedHeight";
};

// Wrap, a leaning carton or a carrier's rounding easily adds this much.
const TYPED_HEIGHT_MARGIN_IN = 1;

/** Null if the class holds with each side at the top of its margin, and a typed height 1 in taller. */
export function classDoubt(
  load: Load,
  scanMarginIn: SideMargins | null | undefined,
  table: ClassTable,
): ClassDoubt | null {
  const marginIn = {
    length: scanMarginIn?.length ?? 0,
    width: scanMarginIn?.width ?? 0,
    height: scanMarginIn?.height ?? TYPED_HEIGHT_MARGIN_IN,
  };
  const largest = {
    ...load,
    lengthIn: load.lengthIn + marginIn.length,
    widthIn: load.widthIn + marginIn.width,
    heightIn: load.heightIn + marginIn.height,
  };
  const { freightClass } = rateFreight(largest, table);
  if (compareClasses(freightClass, rateFreight(load, table).freightClass) <= 0) return null;

  const shareOfCube = (side: Side) => marginIn[side] / load[`${side}In`];
  const side = SIDES.reduce((worst, next) =>
    shareOfCube(next) >= shareOfCube(worst) ? next : worst,
  );
  const cause = scanMarginIn?.[side] ? "scanMargin" : "typedHeight";
  return { freightClass, side, marginIn: marginIn[side], cause };
}
