import {inspect} from 'node:util';
import {serverTimestamp} from 'firebase/firestore';

// A row is {title, changes, expected}: the fields that replace those of a valid document, and the write's outcome.

const TITLE_OPTIONS = {breakLength: Infinity, compact: true, maxArrayLength: 2, maxStringLength: 40};

function buildRow(expected, field, value) {
  return {title: `${field} ${inspect(value, TITLE_OPTIONS)}`, changes: {[field]: value}, expected};
}

export function buildFieldRows(field, {allowed = [], denied = []}) {
  return [
    ...allowed.map(value => buildRow('allowed', field, value)),
    ...denied.map(value => buildRow('denied', field, value)),
  ];
}

/** Builds one denied row for each field that a client must not write. */
export function buildForbiddenRows(valuesByField) {
  return Object.entries(valuesByField).map(([field, value]) => buildRow('denied', field, value));
}

export function buildTextRows(field, maxLength) {
  return buildFieldRows(field, {allowed: ['', 'é'.repeat(maxLength)], denied: ['é'.repeat(maxLength + 1), 7]});
}

export function buildRequiredTextRows(field, maxLength) {
  return buildFieldRows(field, {
    allowed: ['é'.repeat(maxLength), '🦷'.repeat(maxLength)],
    denied: ['', '  ', 'é'.repeat(maxLength + 1), '🦷'.repeat(maxLength + 1), 7],
  });
}

export function buildIntegerRows(field, minimum, maximum) {
  return buildFieldRows(field, {
    allowed: [minimum, maximum],
    denied: [minimum - 1, maximum + 1, minimum + 0.5, String(minimum)],
  });
}

export function buildEnumRows(field, allowed) {
  return buildFieldRows(field, {allowed, denied: ['unknown']});
}

export function buildBooleanRows(field) {
  return buildFieldRows(field, {allowed: [true, false], denied: ['true', null]});
}

export function buildTimestampRows(field) {
  return buildFieldRows(field, {allowed: [new Date(0), serverTimestamp()], denied: [0, '2026-03-02T09:00:00Z']});
}

export function buildIdRows(field) {
  return buildFieldRows(field, {allowed: ['a-1_B', 'a'.repeat(128)], denied: ['', 'a/b', 'a'.repeat(129), 7]});
}

export function buildSubsetRows(field, values) {
  return buildFieldRows(field, {allowed: [[], values], denied: [['unknown'], [...values, values[0]], values[0]]});
}

export function buildSearchPrefixRows() {
  return buildFieldRows('searchPrefixes', {
    allowed: [[], Array(1000).fill('a'.repeat(20))],
    denied: [Array(1001).fill('a'), ['a'.repeat(20001)], 'a'],
  });
}

/** Returns paths that do not name a file directly under cases/{caseId}/. */
export function getInvalidPhotoPaths(caseId) {
  return [
    'cases/other/a.jpg',
    `cases/${caseId}-2/a.jpg`,
    `cases/${caseId}/../other/a.jpg`,
    `cases/${caseId}/a/../../other/a.jpg`,
    `cases/${caseId}/a%2F..%2Fb.jpg`,
    `cases/${caseId}/a\\..\\b.jpg`,
    `cases/${caseId}/..`,
    `cases/${caseId}/`,
    `cases/${caseId}/a.jpg\n`,
    `/cases/${caseId}/a.jpg`,
    7,
  ];
}

export function omitField(fields, omittedField) {
  return Object.fromEntries(Object.entries(fields).filter(([field]) => field !== omittedField));
}
