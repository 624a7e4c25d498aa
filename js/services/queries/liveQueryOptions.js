import {replaceEqualDeep, skipToken} from '@tanstack/react-query';

/** Matches documents by id instead of by index, so that a row keeps its identity when another is inserted. */
function reuseUnchangedDocuments(previousData, nextData) {
  if (!Array.isArray(previousData) || !Array.isArray(nextData)) {
    return replaceEqualDeep(previousData, nextData);
  }
  const previousById = new Map(previousData.map(previous => [previous.id, previous]));
  const documents = nextData.map(next => replaceEqualDeep(previousById.get(next.id), next));
  const isUnchanged =
    documents.length === previousData.length && documents.every((next, index) => next === previousData[index]);
  return isUnchanged ? previousData : documents;
}

/** Builds the react-query options that make the listener registry feed definition. A null definition is idle. */
export function buildLiveQueryOptions(definition, cursors = {}) {
  return {
    queryKey: [definition, cursors.startCursor?.id ?? null, cursors.endCursor?.id ?? null],
    queryFn: skipToken,
    structuralSharing: reuseUnchangedDocuments,
    source: definition && {definition, cursors},
  };
}
