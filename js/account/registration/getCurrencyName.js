/** Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount such as "1 US dollar". */
export function getCurrencyName(currency, locale) {
  const amountText = (1).toLocaleString(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return amountText.replace(/^1\s*(.)/, (match, firstLetter) => firstLetter.toUpperCase());
}
