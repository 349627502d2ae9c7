/** The stamp for an edit. It beats the one before it even when this phone's clock is behind. */
export function nextUpdatedAt(previous: string | undefined, nowMs: number): string {
  const earliestMs = previous === undefined ? nowMs : Date.parse(previous) + 1;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
