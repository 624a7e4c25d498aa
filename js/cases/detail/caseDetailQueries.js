export function getLinesQuery(caseId) {
  return {collectionPath: `cases/${caseId}/lines`, orderBy: [['index', 'asc']]};
}

export function getPhotosQuery(caseId) {
  return {collectionPath: `cases/${caseId}/photos`, orderBy: [['index', 'asc']]};
}

export function getAmendmentsQuery(caseId) {
  return {collectionPath: `cases/${caseId}/amendments`, orderBy: [['at', 'asc']]};
}

export function getCasePriceQuery(caseId) {
  return {documentPath: `casePrices/${caseId}`};
}
