import * as fc from "fast-check";
import type { Load } from "../rating/rateFreight.ts";

/** One piece of the given inches and pounds. */
export function piece(lengthIn: number, widthIn: number, heightIn: number, pounds: number): Load {
  return { lengthIn, widthIn, heightIn, pieces: 1, weightLbPerPiece: pounds };
}

/** Amounts as people type them: whole, or with up to two decimals. */
export function typedAmounts(min: number, max: number): fc.Arbitrary<number> {
  const hundredths = fc.integer({ min: min * 100, max: max * 100 });
  return fc.oneof(
    fc.integer({ min, max }),
    hundredths.map((amount) => amount / 100),
  );
}
