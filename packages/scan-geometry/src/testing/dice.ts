import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

const FACES = 2 ** 32;

/** Seeded chance: the same seed gives the same throws. */
export function diceFor(seed: number) {
  // Neighbouring seeds start alike; a jump sets them far apart.
  const generator = xoroshiro128plus(seed);
  generator.unsafeJump?.();
  const share = () => unsafeUniformIntDistribution(1, FACES - 1, generator) / FACES;
  return {
    between: (lowest: number, highest: number) => lowest + share() * (highest - lowest),
    happens: (chance: number) => share() < chance,
    normal: (spread: number) =>
      spread * Math.sqrt(-2 * Math.log(share())) * Math.cos(2 * Math.PI * share()),
    oneOf: <Items extends readonly [unknown, ...unknown[]]>(items: Items): Items[number] =>
      items[Math.floor(share() * items.length)] ?? items[0],
  };
}

export type Dice = ReturnType<typeof diceFor>;
