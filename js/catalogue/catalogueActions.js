import {deleteDocument, setDocument} from '../services/documents';

export function saveServiceItem({firebase}, {id, ...fields}) {
  // Merging keeps hasCases, which only the server writes.
  return setDocument(firebase, `serviceItems/${id}`, fields, {merge: true});
}

export function deleteServiceItem({firebase}, serviceItem) {
  return deleteDocument(firebase, `serviceItems/${serviceItem.id}`);
}
