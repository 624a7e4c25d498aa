import {parseSnapshot} from '../../../functions/domain/snapshots';

/** Creates the parser of one collection listener. It must receive every snapshot, and parses only what changed. */
export function createQuerySnapshotParser() {
  const documentsById = new Map();
  return function parseQuerySnapshot(snapshot) {
    for (const {type, doc} of snapshot.docChanges()) {
      if (type === 'removed') {
        documentsById.delete(doc.id);
      } else {
        documentsById.set(doc.id, parseSnapshot(doc));
      }
    }
    return snapshot.docs.map(({id}) => documentsById.get(id));
  };
}
