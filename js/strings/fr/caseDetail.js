export const caseDetail = {};
