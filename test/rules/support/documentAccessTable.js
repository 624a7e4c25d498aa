import {ASSIGNEE, CASE_READERS, DENTIST, LAB_MEMBERS, LAB_OWNER, OWNERS} from './callers';
import {buildMessage, MESSAGE_PHOTO} from './documents';

const NOW = new Date();

function allowWrites(callerName) {
  return {create: [callerName], update: [callerName], delete: [callerName]};
}

/**
 * The callers that may get, create, update (with changes) and delete each document, and list its collection without a
 * filter. Every other caller, and every operation that a row omits, must be denied.
 */
export const DOCUMENT_ACCESS_TABLE = [
  {path: 'users/dentist', changes: {language: 'fr'}, get: [...DENTIST, 'noClaims'], update: [...DENTIST, 'noClaims']},
  {path: 'users/labOwner', changes: {language: 'fr'}, get: LAB_OWNER, update: LAB_OWNER},
  {
    path: 'users/assignedEmployee',
    changes: {language: 'fr'},
    get: [...ASSIGNEE, 'removedEmployee', ...LAB_OWNER],
    update: [...ASSIGNEE, 'removedEmployee'],
  },
  {
    path: 'users/dentist/notifications/notification',
    changes: {readAt: NOW},
    get: DENTIST,
    list: DENTIST,
    update: DENTIST,
  },
  {
    path: 'users/assignedEmployee/notifications/notification',
    changes: {readAt: NOW},
    get: ASSIGNEE,
    list: ASSIGNEE,
    update: ASSIGNEE,
  },
  {
    path: 'users/dentist/templates/template',
    changes: {name: 'Molar'},
    get: DENTIST,
    list: DENTIST,
    ...allowWrites('dentist'),
  },
  {path: 'organizations/practice', changes: {name: 'Bay'}, get: [...DENTIST, ...LAB_MEMBERS], update: DENTIST},
  {path: 'organizations/lab', changes: {name: 'Bay'}, get: [...DENTIST, ...LAB_MEMBERS], update: LAB_OWNER},
  {path: 'organizations/lab/monthlyStats/2026-03', changes: {revenue: 1}, get: LAB_OWNER, list: LAB_OWNER},
  {path: 'subscriptions/dentist', changes: {expiresAt: null}, get: [...DENTIST, 'noClaims']},
  {path: 'subscriptions/labOwner', changes: {expiresAt: null}, get: LAB_MEMBERS},
  {path: 'labLinks/practice_lab', changes: {lastSentAt: NOW}, get: OWNERS},
  {path: 'inviteCodes/ABCD2345', changes: {expiresAt: NOW}, get: LAB_OWNER},
  {path: 'patients/patient', changes: {deletedAt: NOW}, get: DENTIST, ...allowWrites('dentist')},
  {path: 'serviceItems/crown', changes: {unitPrice: 1}, get: OWNERS, ...allowWrites('labOwner')},
  {path: 'cases/draft', changes: {notes: 'Rush'}, get: DENTIST, ...allowWrites('dentist')},
  {path: 'cases/sent', changes: {status: 'accepted'}, get: CASE_READERS},
  {path: 'cases/sent/lines/line', changes: {shade: 'B1'}, get: CASE_READERS, list: CASE_READERS},
  {path: 'cases/sent/statusEvents/event', changes: {at: NOW}, get: CASE_READERS, list: CASE_READERS},
  {path: 'cases/sent/amendments/amendment', changes: {acknowledgedAt: NOW}, get: CASE_READERS, list: CASE_READERS},
  {
    path: 'cases/sent/photos/photo',
    changes: {uploadState: 'uploaded'},
    get: CASE_READERS,
    list: CASE_READERS,
    update: ['dentist'],
  },
  {
    path: 'cases/sent/messages/message',
    buildFields: userId => buildMessage(userId, MESSAGE_PHOTO),
    changes: {readAt: NOW},
    get: CASE_READERS,
    list: CASE_READERS,
    create: ['dentist', 'labOwner', 'assignedEmployee'],
  },
  {
    path: 'cases/completed/messages/message',
    buildFields: userId => buildMessage(userId, {caseId: 'completed'}),
    changes: {text: 'Edited'},
    get: CASE_READERS,
    list: CASE_READERS,
  },
  {path: 'casePrices/sent', changes: {totalPrice: 1}, get: OWNERS},
  {
    path: 'reportConfigs/lab',
    changes: {employeeVisible: true},
    get: LAB_MEMBERS,
    create: ['labOwner'],
    update: ['labOwner'],
  },
  {path: 'caseCounters/lab', changes: {lastCaseNumber: 1}},
  {path: 'rateLimits/dentist', changes: {failureCount: 0}},
  {path: 'usedReceipts/receipt', changes: {userId: 'otherDentist'}},
];
