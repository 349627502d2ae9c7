import { Big } from "big.js";
import { MAX_SIDE_IN, MAX_WEIGHT_LB, MIN_SIDE_IN, MIN_WEIGHT_LB } from "../limits.ts";
import { groupThousands, shownAmount } from "../text/format.ts";
import { measureOf, type Unit } from "../units.ts";
import { writeNumber, type DecimalMark } from "./parseNumber.ts";

/** Names the limits in the field's unit. Each end, typed as it is shown, is valid. */
export function rangeMessage(unit: Unit, mark: DecimalMark): string {
  const isSize = measureOf(unit) === "size";
  const least = shownAmount(isSize ? MIN_SIDE_IN : MIN_WEIGHT_LB, unit);
  const most = shownAmount(isSize ? MAX_SIDE_IN : MAX_WEIGHT_LB, unit).toFixed(0, Big.roundDown);
  return `Enter ${writeNumber(least, mark)} to ${mark === "." ? groupThousands(most) : most} ${unit}.`;
}
