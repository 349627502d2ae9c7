import type { Matrix } from "ml-matrix";
import type { Bounds } from "../space/box.ts";
import { sum } from "../statistics.ts";
import type { Assumptions } from "./assumptions.ts";
import type { Explanation } from "./refine.ts";
import { boundsOf, moveScene } from "./scene.ts";

/** One way that the unit may really be. All of a scan's samples are equally likely. */
export type Sample = { bounds: Bounds; phoneHeightIn: number; assumed: Assumptions };

/** Two primes for each sampled unknown. Multiples of their roots fill a square evenly. */
const PRIME_PAIRS = [
  [2, 3],
  [5, 7],
  [11, 13],
  [17, 19],
  [23, 29],
  [31, 37],
  [41, 43],
  [47, 53],
  [59, 61],
  [67, 71],
] as const;

/** Enough to put a confidence within about 0.02. */
export const FULL_SAMPLE_COUNT = 600;

/** Standard normal deviates by Box–Muller: fixed, so that the same marks give the same answer. */
const DEVIATES = Array.from({ length: FULL_SAMPLE_COUNT / 2 }, (_, row) =>
  PRIME_PAIRS.map(([first, second]) => {
    const radius = Math.sqrt(-2 * Math.log(((row + 1) * Math.sqrt(first)) % 1));
    return radius * Math.cos(2 * Math.PI * (row + 1) * Math.sqrt(second));
  }),
);

/** Deals rows of deviates to the explanations by weight. Each row gives two opposite samples. */
export function sample(explanations: readonly Explanation[], count: number): Sample[] {
  const deviates = DEVIATES.slice(0, count / 2);
  const heaviest = Math.max(...explanations.map(({ logWeight }) => logWeight));
  const weightOf = ({ logWeight }: Explanation) => Math.exp(logWeight - heaviest);
  const rowsPerWeight = deviates.length / sum(explanations.map(weightOf));

  const samples: Sample[] = [];
  let dealt = 0;
  for (const explanation of explanations) {
    const { assumed, scene, unknowns, sharpness } = explanation;
    // Of the camera, only its height is wanted: it comes just before the shape.
    const sampled = unknowns.slice(unknowns.indexOf("logPhoneHeight"));
    const firstRow = Math.round(dealt);
    dealt += weightOf(explanation) * rowsPerWeight;
    for (const row of deviates.slice(firstRow, Math.round(dealt))) {
      const offsets = scatter(row.slice(0, sampled.length), sharpness);
      for (const direction of [1, -1]) {
        const moved = moveScene(scene, sampled, offsets, direction);
        samples.push({
          bounds: boundsOf(moved),
          phoneHeightIn: Math.exp(moved.logPhoneHeight),
          assumed,
        });
      }
    }
  }
  return samples;
}

/** Turns deviates into likely offsets of as many of the last unknowns, by back substitution. */
function scatter(deviates: number[], sharpness: Matrix): number[] {
  const first = sharpness.rows - deviates.length;
  const offsets = [...deviates];
  for (let index = offsets.length - 1; index >= 0; index--) {
    let rest = offsets[index] ?? 0;
    for (let later = index + 1; later < offsets.length; later++) {
      rest -= sharpness.get(first + later, first + index) * (offsets[later] ?? 0);
    }
    offsets[index] = rest / sharpness.get(first + index, first + index);
  }
  return offsets;
}
