import {existsSync, readdirSync} from 'node:fs';

/** Loads the app's text for locale. Node cannot import its index.js, whose import paths have no extension. */
export async function loadStrings(locale) {
  const directoryUrl = new URL(`../../js/strings/${new Intl.Locale(locale).language}/`, import.meta.url);
  if (!existsSync(directoryUrl)) {
    throw new Error(`--locale ${locale} has no translation in js/strings/.`);
  }
  const fileNames = readdirSync(directoryUrl).filter(fileName => fileName !== 'index.js');
  const namespaces = await Promise.all(fileNames.map(fileName => import(new URL(fileName, directoryUrl))));
  return Object.assign({}, ...namespaces);
}
