// PostgreSQL can store neither a NUL nor half of a surrogate pair (half an emoji).
const UNSTORABLE = /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE) === -1;
}

/** Any typed or pasted text as a record can hold it: no NUL, no half emoji, cut to `maxLength`. */
export function cleanText(text: string, maxLength = Infinity): string {
  // The cut can itself halve an emoji.
  return text.replace(UNSTORABLE, "").slice(0, maxLength).replace(UNSTORABLE, "");
}
