const DIGIT_PATTERN = /\p{Nd}/u;

// Unicode encodes each script's digits contiguously, from 0 to 9.
function getDigitValue(codePoint) {
  return DIGIT_PATTERN.test(String.fromCodePoint(codePoint - 1)) ? (getDigitValue(codePoint - 1) + 1) % 10 : 0;
}

/** Converts full-width characters and the digits of every script to ASCII, because keypads type the locale's own. */
export function normalizeDigits(text) {
  return text.normalize('NFKC').replace(/\p{Nd}/gu, digit => getDigitValue(digit.codePointAt(0)));
}
