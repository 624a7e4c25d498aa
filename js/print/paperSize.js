const LETTER_COUNTRY_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function getPaperSize(countryCode) {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? 'letter' : 'a4';
}
