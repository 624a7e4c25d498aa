import {setDocument} from '../../services/documents';
import {fetchCount} from '../../services/queries/fetchQuery';
import {transactDocument} from './transactDocument';

export async function savePatient(session, {documentId, patient}) {
  const fields = {...patient, createdAt: new Date(patient.createdAt), lastActivityAt: new Date(patient.lastActivityAt)};
  // Merging keeps hasCases, which only the server writes.
  await setDocument(session.getFirebase(), `patients/${documentId}`, fields, {merge: true});
  return {};
}

async function isPatientReferenced(session, patientId, {entries}) {
  if (entries.some(({draft}) => draft?.patientId === patientId)) {
    return true;
  }
  const filters = [
    ['practiceId', '==', session.getUser().orgId],
    ['patientId', '==', patientId],
  ];
  return (await fetchCount(session.getFirebase(), {collectionPath: 'cases', filters, limit: 1})) > 0;
}

export async function deletePatient(session, {documentId, queuedAt}, queue) {
  const isReferenced = await isPatientReferenced(session, documentId, queue);
  return transactDocument(session, `patients/${documentId}`, ({stored, transaction, reference}) => {
    if (stored && (stored.hasCases || isReferenced)) {
      transaction.update(reference, {deletedAt: new Date(queuedAt)});
    } else {
      transaction.delete(reference);
    }
    return {};
  });
}
