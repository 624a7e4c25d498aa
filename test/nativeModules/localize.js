const DEFAULT_SETTINGS = {languageCode: 'en', countryCode: 'US', currency: 'USD', timeZone: 'UTC'};

let settings = DEFAULT_SETTINGS;

/** Changes the device's region settings. Without an argument, it restores the defaults. */
export function setDeviceSettings(overrides) {
  settings = {...DEFAULT_SETTINGS, ...overrides};
}

export const getLocales = () => [{languageCode: settings.languageCode, countryCode: settings.countryCode}];
export const getCountry = () => settings.countryCode;
export const getCurrencies = () => [settings.currency];
export const getTimeZone = () => settings.timeZone;
