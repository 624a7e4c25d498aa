import currencyCodes from 'currency-codes';
import {normalizeDigits} from './digits.js';

// ISO 4217 codes that start with X are metals, funds and test codes, except for these regional currencies.
const REGIONAL_CURRENCIES = ['XAF', 'XCD', 'XOF', 'XPF'];
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([ .,'])(\d{2,3}\1)*\d{3}$/;
// A dash in place of the decimals, as in "120,-", marks a whole amount.
const WHOLE_AMOUNT_DASH_PATTERN = /(\d[.,])[-\u2013\u2014]{1,2}$/;

export const CURRENCIES = currencyCodes
  .codes()
  .filter(currency => !currency.startsWith('X') || REGIONAL_CURRENCIES.includes(currency));

/** Returns the ISO 4217 exponent. Intl's value differs between ICU versions, which would rescale stored amounts. */
export function getMinorUnitDigits(currency) {
  if (!CURRENCIES.includes(currency)) {
    throw new RangeError(`currency must be an ISO 4217 code, received ${currency}`);
  }
  return currencyCodes.code(currency).digits;
}

function createAmountFormatter(currency, locale, options) {
  const digits = getMinorUnitDigits(currency);
  const numberFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
    ...options,
  });
  return minorUnits => numberFormat.format(minorUnits / 10 ** digits);
}

export function createPriceFormatter(currency, locale) {
  return createAmountFormatter(currency, locale, {style: 'currency', currency});
}

export function formatPrice(minorUnits, currency, locale) {
  return createPriceFormatter(currency, locale)(minorUnits);
}

export function createPriceInputFormatter(currency, locale) {
  return createAmountFormatter(currency, locale, {useGrouping: false});
}

/** Formats a price for a text field. parsePrice returns minorUnits for the result. */
export function formatPriceInput(minorUnits, currency, locale) {
  return createPriceInputFormatter(currency, locale)(minorUnits);
}

function normalizeNumberText(text) {
  return normalizeDigits(text)
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .replace(/\u2019/g, "'")
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim()
    .toUpperCase();
}

function removeCurrencyLabel(text, currency, locale) {
  const symbols = [locale, 'en-US'].map(symbolLocale =>
    normalizeNumberText(formatPrice(0, currency, symbolLocale)).replace(/\s*0([.,]0+)?\s*/, ''),
  );
  // People type "kr" for "kr.", and "$" for "CA$" and "US$".
  const shortSymbols = symbols.flatMap(symbol => [symbol.replace(/\.$/, ''), symbol.replace(/[A-Z.\s]/g, '')]);
  const label = [currency, ...symbols, ...shortSymbols].find(
    candidate => candidate && (text.startsWith(candidate) || text.endsWith(candidate)),
  );
  return text.replace(label ?? '', '').trim();
}

/** Returns [integerText, fractionText], or null when the separator of a text such as "1,200" is ambiguous. */
function splitAtDecimalSeparator(text, minorUnitDigits, locale) {
  const [, integerText, separator, fractionText] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!separator || integerText.includes(separator)) {
    return [text, ''];
  }
  const [, groupSeparator, decimalSeparator] = /(\D)567(\D)5/.exec(
    normalizeNumberText((1234567.5).toLocaleString(locale)),
  );
  if (separator === decimalSeparator || !GROUPED_INTEGER_PATTERN.test(text)) {
    return [integerText, fractionText];
  }
  return separator === groupSeparator && minorUnitDigits < 3 ? [text, ''] : null;
}

/** Returns the typed price in minor units, or null when text is invalid, ambiguous or has too many decimals. */
export function parsePrice(text, currency, locale) {
  const minorUnitDigits = getMinorUnitDigits(currency);
  const unlabelledText = removeCurrencyLabel(normalizeNumberText(text), currency, locale);
  const numberText = unlabelledText.replace(WHOLE_AMOUNT_DASH_PATTERN, '$1');
  const parts = /\d/.test(numberText) && splitAtDecimalSeparator(numberText, minorUnitDigits, locale);
  if (!parts) {
    return null;
  }
  const [integerText, fractionText] = parts;
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  const minorUnits = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(minorUnitDigits, '0'));
  return isIntegerValid && fractionText.length <= minorUnitDigits && Number.isSafeInteger(minorUnits)
    ? minorUnits
    : null;
}
