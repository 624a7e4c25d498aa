import {getPatientSearchPrefixes} from '../../../functions/domain/search.js';

function indexLatestPlans(casePlans, getKey) {
  return new Map(casePlans.map(plan => [getKey(plan), plan]));
}

function buildPatientDocuments(patients, casePlans) {
  const latestPlans = indexLatestPlans(casePlans, plan => plan.patient.id);
  return patients.map(patient => {
    const latestPlan = latestPlans.get(patient.id);
    const searchPrefixes = getPatientSearchPrefixes(patient);
    const usage = latestPlan
      ? {hasCases: true, lastActivityAt: latestPlan.sentAt}
      : {lastActivityAt: patient.createdAt};
    return ['patients', {...patient, ...usage, searchPrefixes, deletedAt: null}];
  });
}

function buildServiceItemDocuments(serviceItems, casePlans) {
  const usedItems = new Set(casePlans.flatMap(plan => plan.lines.map(line => line.item)));
  return serviceItems.map(item => ['serviceItems', usedItems.has(item) ? {...item, hasCases: true} : item]);
}

function buildLabLinkDocuments(casePlans) {
  const latestPlans = indexLatestPlans(casePlans, ({dentist, lab}) => `${dentist.organization.id}_${lab.id}`);
  return [...latestPlans].map(([id, {dentist, lab, sentAt}]) => {
    const {id: practiceId, createdAt} = dentist.organization;
    return ['labLinks', {id, practiceId, labId: lab.id, createdAt, lastSentAt: sentAt}];
  });
}

function buildCounterDocuments(casePlans) {
  const latestPlans = indexLatestPlans(casePlans, plan => plan.lab.id);
  return [...latestPlans].map(([id, {caseNumber}]) => ['caseCounters', {id, lastCaseNumber: caseNumber}]);
}

/** Builds the documents that a send refers to, as they stand after casePlans, which are in sentAt order. */
export function buildReferencedDocuments({patients, serviceItems, casePlans}) {
  return [
    ...buildPatientDocuments(patients, casePlans),
    ...buildServiceItemDocuments(serviceItems, casePlans),
    ...buildLabLinkDocuments(casePlans),
    ...buildCounterDocuments(casePlans),
  ];
}
