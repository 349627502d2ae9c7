import { parseArgs } from "node:util";
import { z } from "zod";
import { simulate } from "./simulate.ts";

const { values } = parseArgs({
  options: { runs: { type: "string", default: "2000" }, seed: { type: "string", default: "1" } },
});
const count = z.coerce.number().int().positive();
const { runs, seed: firstSeed } = z.object({ runs: count, seed: count }).parse(values);

let diverged = 0;
let lost = 0;
for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
  const faults = await simulate(seed);
  if (faults.length > 0) console.log(`Seed ${seed}: ${faults.join("; ")}`);
  if (faults.some((fault) => fault.startsWith("diverged"))) diverged++;
  if (faults.some((fault) => fault.startsWith("lost"))) lost++;
}

console.log(`Of ${runs} simulated runs, ${diverged} diverged and ${lost} lost something.`);
process.exitCode = diverged + lost > 0 ? 1 : 0;
