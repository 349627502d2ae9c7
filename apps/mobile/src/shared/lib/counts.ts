/** "1,200" */
export function formatCount(count: number): string {
  return count.toLocaleString("en-US");
}

/** "pallet" for one, and "pallets" for any other number. */
export function nounFor(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 pallet", "1,200 pallets" */
export function counted(count: number, noun: string): string {
  return `${formatCount(count)} ${nounFor(count, noun)}`;
}
