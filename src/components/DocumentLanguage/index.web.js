import {useEffect} from 'react';

/** Sets the lang attribute, from which screen readers choose their voice, until the caller unmounts. */
export function useDocumentLanguage(locale) {
  useEffect(() => {
    const previousLocale = document.documentElement.lang;
    document.documentElement.lang = locale;
    return () => {
      document.documentElement.lang = previousLocale;
    };
  }, [locale]);
}
