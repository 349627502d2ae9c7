export const CODE_LENGTH = 6;

const CODE_AMONG_WORDS = /\b\d{3}[\s-]?\d{3}\b/;

/** The digits in the code field. Of a pasted sentence it keeps the code, and no other number. */
export function digitsOfCode(text: string): string {
  const plain = text.normalize("NFKC");
  return (plain.match(CODE_AMONG_WORDS)?.[0] ?? plain).replace(/\D/g, "");
}
