import {buildSentDocuments} from '../../../functions/cases/buildSentDocuments.js';
import {buildCasePriceUpdate, buildStatusEvent} from '../../../functions/cases/transitionDocuments.js';
import {prescriptionSchema} from '../../../functions/domain/prescription.js';
import {buildStatsContribution} from '../../../functions/reports/buildStatsContribution.js';
import {applyEvent} from './caseEvents.mjs';
import {buildNotificationDocuments} from './notificationDocuments.mjs';
import {buildPrescriptionPhotos} from './planPhotos.mjs';

// A case plan is {caseId, dentist, lab, patient, lines, dueDate, sentAt}, and optionally events, photoSvgs,
// omitsSubcollections and any other prescription field. Its lines hold the service item itself, as item.

const CASE_NUMBER_BASE = 1000;

/** Returns casePlans in sentAt order, with their case numbers, event ids and remake links. */
export function numberCasePlans(casePlans) {
  const lastNumbersByLabId = new Map();
  const plansById = new Map();
  for (const plan of casePlans.toSorted((first, second) => first.sentAt - second.sentAt)) {
    const {caseId, lab, remakeOf, events = []} = plan;
    const caseNumber = (lastNumbersByLabId.get(lab.id) ?? CASE_NUMBER_BASE) + 1;
    lastNumbersByLabId.set(lab.id, caseNumber);
    const original = plansById.get(remakeOf?.caseId);
    original?.remakes.push({caseId, caseNumber});
    plansById.set(caseId, {
      ...plan,
      caseNumber,
      events: events.map((event, index) => ({...event, id: `event-${index}`})),
      originalCase: original && {id: original.caseId, labId: original.lab.id, caseNumber: original.caseNumber},
      remakes: [],
    });
  }
  return [...plansById.values()];
}

function buildSubmission(plan) {
  const prescription = prescriptionSchema.parse({
    ...plan,
    patientId: plan.patient.id,
    labId: plan.lab.id,
    lines: plan.lines.map((line, index) => ({...line, id: `line-${index}`, serviceItemId: line.item.id})),
    photos: buildPrescriptionPhotos(plan, plan.sentAt),
  });
  return {...plan, prescription, serviceItems: plan.lines.map(line => line.item)};
}

/** Replays a numbered case plan through the server's builders. statsContribution is null for an open case. */
export function buildCaseDocuments(plan) {
  const {caseId, dentist, sentAt, events, remakes} = plan;
  const {labCase, lines, photos, casePrice} = buildSentDocuments(buildSubmission(plan));
  const eventDocuments = [
    [
      `cases/${caseId}/statusEvents`,
      {id: 'sent', ...buildStatusEvent(caseId, dentist, {toStatus: 'sent', at: sentAt})},
    ],
    ...buildNotificationDocuments(labCase, {id: 'sent', type: 'sent', actor: dentist, at: sentAt}),
  ];
  for (const event of events) {
    eventDocuments.push(...applyEvent({labCase, lines}, event));
    eventDocuments.push(...buildNotificationDocuments(labCase, event));
  }
  return {
    documents: [
      ['cases', {...labCase, remakes}],
      ['casePrices', {...casePrice, ...(labCase.completedAt && buildCasePriceUpdate(labCase))}],
      ...lines.map(line => [`cases/${caseId}/lines`, line]),
      ...photos.map(photo => [`cases/${caseId}/photos`, photo]),
      ...eventDocuments,
    ],
    statsContribution: labCase.closedAt && buildStatsContribution(labCase, casePrice),
  };
}
