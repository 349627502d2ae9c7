import type { Bounds } from "../space/box.ts";
import { sum } from "../statistics.ts";
import type { Assumptions } from "./assumptions.ts";
import { moveScene, type Explanation } from "./refine.ts";
import { boundsOf } from "./scene.ts";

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

/** Standard normal deviates by Box–Muller: fixed, so that the same marks give the same answer. */
export function fixedDeviates(rows: number): number[][] {
  return Array.from({ length: rows }, (_, row) =>
    PRIME_PAIRS.map(([first, second]) => {
      const radius = Math.sqrt(-2 * Math.log(((row + 1) * Math.sqrt(first)) % 1));
      return radius * Math.cos(2 * Math.PI * (row + 1) * Math.sqrt(second));
    }),
  );
}

/** Deals the rows of deviates to the explanations by weight. Each gives two opposite samples. */
export function sample(explanations: readonly Explanation[], deviates: number[][]): Sample[] {
  const heaviest = Math.max(...explanations.map(({ logWeight }) => logWeight));
  const weightOf = ({ logWeight }: Explanation) => Math.exp(logWeight - heaviest);
  const rowsPerWeight = deviates.length / sum(explanations.map(weightOf));

  const samples: Sample[] = [];
  let dealt = 0;
  for (const explanation of explanations) {
    const { assumed, scene, unknowns, scatter } = explanation;
    const sampled = unknowns.slice(unknowns.indexOf("logPhoneHeight"));
    const firstRow = Math.round(dealt);
    dealt += weightOf(explanation) * rowsPerWeight;
    for (const row of deviates.slice(firstRow, Math.round(dealt))) {
      const offsets = scatter(row.slice(0, sampled.length));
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
