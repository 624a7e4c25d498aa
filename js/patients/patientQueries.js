import {getCasesQuery} from '../cases/caseQueries';

const PATIENT_PAGE_SIZE = 25;
const HISTORY_PAGE_SIZE = 20;

function getPatientsQuery(practiceId, filters) {
  return {
    collectionPath: 'patients',
    filters: [['practiceId', '==', practiceId], ['deletedAt', '==', null], ...filters],
    orderBy: [['lastActivityAt', 'desc']],
    limit: PATIENT_PAGE_SIZE,
  };
}

export function getRecentPatientsQuery(practiceId) {
  return {...getPatientsQuery(practiceId, []), isPersisted: true};
}

export function getPatientSearchQuery(practiceId, prefix) {
  return getPatientsQuery(practiceId, [['searchPrefixes', 'array-contains', prefix]]);
}

export function getPatientQuery(patientId) {
  return {documentPath: `patients/${patientId}`};
}

export function getPatientCasesQuery(account, patientId) {
  return getCasesQuery(account, {
    filters: [['patientId', '==', patientId]],
    orderBy: [['createdAt', 'desc']],
    limit: HISTORY_PAGE_SIZE,
  });
}
