const ROUND_STEPS = [1, 2, 5, 10];
const MOST_STEPS = 4;

/** Round values from zero to `largest` or just above it. They are whole numbers, as counts are. */
export function valueTicks(largest: number): number[] {
  const leastStep = Math.max(1, largest / MOST_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(leastStep));
  const steps = ROUND_STEPS.map((step) => step * magnitude);
  const step = Math.min(...steps.filter((step) => step >= leastStep));
  return Array.from({ length: Math.ceil(largest / step) + 1 }, (_, index) => index * step);
}

/** "500", "1.5k", "2M" */
export function tickFigure(value: number): string {
  if (value >= 1e6) return `${value / 1e6}M`;
  if (value >= 1e3) return `${value / 1e3}k`;
  return String(value);
}

/** The positions of at most `room` evenly spaced days, counted back from the last. */
export function dayTicks(dayCount: number, room: number): number[] {
  const last = dayCount - 1;
  const step = Math.ceil(dayCount / room);
  return Array.from({ length: dayCount }, (_, index) => index).filter(
    (index) => (last - index) % step === 0,
  );
}
