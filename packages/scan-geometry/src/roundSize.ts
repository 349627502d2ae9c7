/** Forgives floating-point dust, so that a margin of exactly 0.3 does not become 0.4. */
const DUST = 1e-9;

/**
 * A size cut to the digits that its margin supports: whole units from a margin of 2, halves from
 * 1, and tenths below. The margin grows to cover all that it covered before. Give both in the
 * unit that the person reads, inches or centimetres.
 */
export function roundSize(size: number, margin: number): { size: number; margin: number } {
  const stepsPerUnit = margin >= 2 ? 1 : margin >= 1 ? 2 : 10;
  const rounded = Math.max(1, Math.round(size * stepsPerUnit)) / stepsPerUnit;
  const widened = margin + Math.abs(rounded - size);
  return { size: rounded, margin: Math.ceil(widened * stepsPerUnit - DUST) / stepsPerUnit };
}
