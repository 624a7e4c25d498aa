/** Keeps the first document of each id. */
export function removeDuplicateDocuments(documents) {
  const documentsById = new Map();
  for (const candidate of documents) {
    if (!documentsById.has(candidate.id)) {
      documentsById.set(candidate.id, candidate);
    }
  }
  return [...documentsById.values()];
}
