const ACCENTS = /[\u0300-\u036F]/g;
const SEPARATORS = /[\s\0.,:;/\\|#·\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212-]/g;

/** Text as search and shipments compare it: without case, accents, spaces or separators. */
export function searchKey(text: string): string {
  return foldCase(text.normalize("NFKD"))
    .replace(ACCENTS, "")
    .replace(SEPARATORS, "")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .normalize("NFC");
}

// Lower-casing alone leaves ß apart from SS, and a word's last sigma apart from any other.
function foldCase(text: string): string {
  return text.toLowerCase().replace(/ß/g, "ss").replace(/ς/g, "σ").replace(/ı/g, "i");
}
