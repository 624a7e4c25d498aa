import {collection, doc, endAt, limit, orderBy, query, startAfter, where} from 'firebase/firestore';

/**
 * Builds the Firestore reference for a query definition. A definition is plain data, and is also the cache key:
 *
 *   {documentPath, isPersisted?}
 *   {collectionPath, filters?: [[field, operator, value]], orderBy?: [[field, direction]], limit?, isPersisted?}
 *
 * isPersisted keeps the result on the device for offline starts. startCursor and endCursor are document snapshots.
 */
export function buildReference(firestore, definition, {startCursor, endCursor} = {}) {
  if (definition.documentPath) {
    return doc(firestore, definition.documentPath);
  }
  const constraints = [
    ...(definition.filters ?? []).map(filter => where(...filter)),
    ...(definition.orderBy ?? []).map(ordering => orderBy(...ordering)),
    startCursor && startAfter(startCursor),
    endCursor ? endAt(endCursor) : definition.limit && limit(definition.limit),
  ];
  return query(collection(firestore, definition.collectionPath), ...constraints.filter(Boolean));
}
