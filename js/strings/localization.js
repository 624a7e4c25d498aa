import LocalizedStrings from 'localized-strings';
import {getCountry, getLocales} from 'react-native-localize';
import {en} from './en';
import {es} from './es';
import {createFormatters} from './formatters';
import {fr} from './fr';

const TRANSLATIONS = {en, fr, es};

export const LANGUAGES = Object.keys(TRANSLATIONS);

function getDeviceLanguage() {
  return getLocales().find(({languageCode}) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';
}

/** A null preferredLanguage follows the device. Dates and amounts follow the language and the device's region. */
export function createLocalization(preferredLanguage) {
  const language = preferredLanguage ?? getDeviceLanguage();
  const strings = new LocalizedStrings(TRANSLATIONS, {customLanguageInterface: () => language});
  return {strings, formatters: createFormatters(`${language}-${getCountry()}`, strings)};
}
