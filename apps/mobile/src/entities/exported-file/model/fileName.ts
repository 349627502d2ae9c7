/** "Cubeslip_shipment_123-456_part-2.xlsx". Of the words, only letters and digits are kept. */
export function fileName(words: string[], extension: string, part: number | null = null): string {
  const safeWords = ["Cubeslip", ...words, part === null ? "" : `part ${part}`]
    .map((word) => word.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu)?.join("-"))
    .filter(Boolean);
  return `${safeWords.join("_")}.${extension}`;
}
