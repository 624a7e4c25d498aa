import {existsSync} from 'node:fs';

export async function loadStrings(locale) {
  const {language} = new Intl.Locale(locale);
  const tableUrl = new URL(`../../js/strings/${language}.js`, import.meta.url);
  if (!existsSync(tableUrl)) {
    throw new Error(`--locale ${locale} has no translation in js/strings/.`);
  }
  return (await import(tableUrl))[language];
}
