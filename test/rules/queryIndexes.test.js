import {isQueryIndexed} from './support/queryIndexes';

const BY_LAB = ['labId', '==', 'lab'];
const BY_STATUS = ['status', 'in', ['sent', 'accepted']];
const BY_PREFIX = ['searchPrefixes', 'array-contains', 'mar'];
const BY_DUE_DATE = ['dueDate', '<', '2026-03-12'];
const NEWEST_FIRST = [['sentAt', 'desc']];

const LAB_FIELD = {fieldPath: 'labId', order: 'ASCENDING'};
const DUE_DATE_FIELD = {fieldPath: 'dueDate', order: 'ASCENDING'};
const SENT_AT_FIELD = {fieldPath: 'sentAt', order: 'DESCENDING'};

function buildIndex(fields, queryScope = 'COLLECTION') {
  return {collectionGroup: 'cases', queryScope, fields};
}

const INDEX_CONFIG = {
  indexes: [
    buildIndex([LAB_FIELD, {fieldPath: 'status', order: 'ASCENDING'}, SENT_AT_FIELD]),
    buildIndex([{fieldPath: 'searchPrefixes', arrayConfig: 'CONTAINS'}, SENT_AT_FIELD]),
    buildIndex([LAB_FIELD, DUE_DATE_FIELD]),
    buildIndex([DUE_DATE_FIELD, SENT_AT_FIELD]),
    buildIndex([{fieldPath: 'patientId', order: 'ASCENDING'}, SENT_AT_FIELD], 'COLLECTION_GROUP'),
  ],
  fieldOverrides: [
    {collectionGroup: 'cases', fieldPath: 'remakeOf', indexes: []},
    {
      collectionGroup: 'cases',
      fieldPath: 'remakeOf.caseNumber',
      indexes: [{queryScope: 'COLLECTION', order: 'ASCENDING'}],
    },
    {collectionGroup: 'messages', fieldPath: 'text', indexes: []},
  ],
};

it.each([
  ['no filter and no order', {}],
  ['equality and array filters without an order', {filters: [BY_LAB, BY_STATUS, BY_PREFIX]}],
  ['a range and an order on one field', {filters: [['sentAt', '>', 0]], orderBy: NEWEST_FIRST}],
  ['the fields of a composite index, filtered in any order', {filters: [BY_STATUS, BY_LAB], orderBy: NEWEST_FIRST}],
  ['filters that two merged indexes cover', {filters: [BY_LAB, BY_STATUS, BY_PREFIX], orderBy: NEWEST_FIRST}],
  ['an inequality, which implies ascending order', {filters: [BY_LAB, BY_DUE_DATE]}],
  ['the two sort fields of a composite index', {orderBy: [['dueDate', 'asc'], ...NEWEST_FIRST]}],
  ['the order that an override keeps', {orderBy: [['remakeOf.caseNumber', 'asc']]}],
])('serves a query with %s', (description, definition) => {
  expect(isQueryIndexed({collectionPath: 'cases', ...definition}, INDEX_CONFIG)).toBe(true);
});

it.each([
  ['fewer filters than the index', {filters: [BY_LAB], orderBy: NEWEST_FIRST}],
  ['a filter that no index covers', {filters: [BY_LAB, BY_STATUS, ['assigneeId', '==', 'a']], orderBy: NEWEST_FIRST}],
  ['the opposite direction', {filters: [BY_LAB, BY_STATUS], orderBy: [['sentAt', 'asc']]}],
  ['an equality and an inequality without an index', {filters: [BY_STATUS, BY_DUE_DATE]}],
  ['an inequality on a field after the order', {filters: [BY_LAB, BY_STATUS, BY_DUE_DATE], orderBy: NEWEST_FIRST}],
  ['the sort fields swapped', {orderBy: [...NEWEST_FIRST, ['dueDate', 'asc']]}],
  ['equality on an array-indexed field', {filters: [['searchPrefixes', '==', []]], orderBy: NEWEST_FIRST}],
  ['only a collection group index', {filters: [['patientId', '==', 'a']], orderBy: NEWEST_FIRST}],
  ["another collection's index", {collectionPath: 'casePrices', filters: [BY_LAB, BY_DUE_DATE]}],
  ['an exempt field of a subcollection', {collectionPath: 'cases/a/messages', filters: [['text', '==', 'a']]}],
  ['a field of an exempt map', {filters: [['remakeOf.caseId', '==', 'a']]}],
  ['the order that an override drops', {orderBy: [['remakeOf.caseNumber', 'desc']]}],
])('does not serve a query with %s', (description, definition) => {
  expect(isQueryIndexed({collectionPath: 'cases', ...definition}, INDEX_CONFIG)).toBe(false);
});
