import {updateDocument} from '../services/documents';

export function updateUser({firebase}, {id, ...fields}) {
  return updateDocument(firebase, `users/${id}`, fields);
}

export function updateOrganization({firebase}, {id, ...fields}) {
  return updateDocument(firebase, `organizations/${id}`, fields);
}
