import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

/** Every choice of a run comes from here, so a seed repeats it exactly. */
export function seededDice(seed) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds would begin with much the same numbers.
  generator.unsafeJump();
  const below = (limit) => unsafeUniformIntDistribution(0, limit - 1, generator);
  return {
    below,
    percent: (chance) => below(100) < chance,
    oneOf: (items) => (items.length > 0 ? items[below(items.length)] : undefined),
  };
}
