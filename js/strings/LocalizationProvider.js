import {createContext, useContext, useMemo} from 'react';
import {useDocumentLanguage} from '../../src/components/DocumentLanguage';
import {createLocalization} from './localization';

const LocalizationContext = createContext(null);

export function LocalizationProvider({language = null, children}) {
  const localization = useMemo(() => createLocalization(language), [language]);
  useDocumentLanguage(localization.formatters.locale);
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

/** Returns the text table of the current language. An entry with parameters or plural forms is a function. */
export function useStrings() {
  return useContext(LocalizationContext).strings;
}

export function useFormatters() {
  return useContext(LocalizationContext).formatters;
}
