import {deleteDocument, SERVER_TIMESTAMP, setDocument, updateDocument} from '../../services/documents';

function getTemplatePath(userId, templateId) {
  return `users/${userId}/templates/${templateId}`;
}

export function createTemplate({firebase}, {userId, id, ...fields}) {
  return setDocument(firebase, getTemplatePath(userId, id), {...fields, createdAt: SERVER_TIMESTAMP});
}

export function renameTemplate({firebase}, {userId, id, name}) {
  return updateDocument(firebase, getTemplatePath(userId, id), {name});
}

export function deleteTemplate({firebase}, {userId, id}) {
  return deleteDocument(firebase, getTemplatePath(userId, id));
}
