import deburr from 'lodash.deburr';

const MAX_PREFIX_LENGTH = 20;
// Unicode classifies the apostrophes U+02BB and U+02BC as letters.
const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]|[\u02bb\u02bc]/u;

function normalizeText(text) {
  // Decomposition handles stacked diacritics (ễ); deburr handles letters that do not decompose (ø, ł, ß).
  return deburr(text.normalize('NFKD').toLowerCase());
}

function splitWords(text) {
  return normalizeText(text).split(WORD_SEPARATOR_PATTERN).filter(Boolean);
}

/** Returns the words of text, and each punctuated compound joined, so that "obrien" and "brien" find O'Brien. */
function getIndexedWords(text) {
  return text.split(/\s+/).flatMap(compound => {
    const parts = splitWords(compound);
    return parts.length > 1 ? [...parts, parts.join('')] : parts;
  });
}

function getWordPrefixes(word) {
  const characters = [...word].slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

export function getSearchPrefixes(text) {
  return [...new Set(getIndexedWords(text).flatMap(getWordPrefixes))];
}

/** Marks a prefix that only side searches by. An organization's own name would match every one of its cases. */
export function getSidePrefix(side, prefix) {
  return `${side}:${prefix}`;
}

export function getCaseSearchPrefixes({patientName, caseNumber, practiceName, labName}) {
  return [
    ...getSearchPrefixes(`${patientName} ${caseNumber}`),
    ...getSearchPrefixes(labName).map(prefix => getSidePrefix('practice', prefix)),
    ...getSearchPrefixes(practiceName).map(prefix => getSidePrefix('lab', prefix)),
  ];
}

export function getPatientSearchPrefixes({fullName, reference}) {
  return getSearchPrefixes(`${fullName} ${reference ?? ''}`);
}

/** Returns the array-contains value for query, which is its longest word, or null when query has no word. */
export function getQueryPrefix(query) {
  const [longestWord] = splitWords(query).sort((first, second) => second.length - first.length);
  return longestWord ? getWordPrefixes(longestWord).at(-1) : null;
}

export function matchesSearch(text, query) {
  const indexedWords = getIndexedWords(text);
  return splitWords(query).every(queryWord => indexedWords.some(word => word.startsWith(queryWord)));
}
