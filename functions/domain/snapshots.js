/**
 * Converts a client or admin DocumentSnapshot to {id, ...fields}, or to null when the document does not exist.
 * Top-level timestamps become epoch milliseconds, so the result can be persisted as JSON.
 */
export function parseSnapshot(snapshot) {
  const fields = snapshot.data({serverTimestamps: 'estimate'});
  if (!fields) {
    return null;
  }
  const entries = Object.entries(fields).map(([name, value]) => [name, value?.toMillis ? value.toMillis() : value]);
  return {...Object.fromEntries(entries), id: snapshot.id};
}
