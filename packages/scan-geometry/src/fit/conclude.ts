import type { Refusal, Side } from "../reading.ts";
import type { ScanCase } from "../scanCase.ts";
import { NO_BOX_FITS, reasonToRefuse, type Findings } from "./judge.ts";
import { measure } from "./measure.ts";
import type { Explanation } from "./refine.ts";
import { sample } from "./sample.ts";

/** Samples the explanations, the likeliest first, and measures `sides` or refuses. */
export function conclude(
  scan: ScanCase,
  explanations: readonly Explanation[],
  sides: readonly Side[],
  sampleCount: number,
): Findings | Refusal {
  const [best] = explanations;
  if (!best) return { refused: NO_BOX_FITS };
  const samples = sample(explanations, sampleCount);
  const findings = { best, samples, measured: measure(samples, scan.scale) };
  const refused = reasonToRefuse(scan, findings, sides);
  return refused ? { refused } : findings;
}
