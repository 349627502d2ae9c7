const INVISIBLE = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const ONE_CHARACTER_FRACTION = /[¼-¾⅐-⅞]/g;
const FULL_WIDTH_OR_SQUARE_UNIT = /[\uFF01-\uFF5E㎏㎜㎝]/g;
const ARABIC_OR_PERSIAN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

/**
 * What keyboards and documents put in an amount, as lower-case ASCII with single spaces.
 * Unicode normalisation of the whole text would not do: it makes 48½ "481/2" and 48² "482".
 */
export function plainCharacters(text: string): string {
  return text
    .replace(INVISIBLE, "")
    .replace(ONE_CHARACTER_FRACTION, (fraction) => ` ${fraction.normalize("NFKC")}`)
    .replace(FULL_WIDTH_OR_SQUARE_UNIT, (character) => character.normalize("NFKC"))
    .replace(ARABIC_OR_PERSIAN_DIGIT, asciiDigit)
    .replace(/[\u066B。]/g, ".")
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/(\d)'(?=\d{3})/g, "$1 ") // Swiss thousands: 1'200
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[\u2044\u2215]/g, "/")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

// In both scripts, a digit's value is the last hexadecimal digit of its code.
function asciiDigit(digit: string): string {
  return String(digit.charCodeAt(0) % 16);
}
