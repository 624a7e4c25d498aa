import {serverTimestamp} from 'firebase/firestore';
import {DAY_MS} from '../../../functions/domain/dates';
import {getPhotoPath} from '../../../functions/domain/photoPaths';
import {REPORT_SECTIONS} from '../../../functions/domain/reports';
import {getSide} from '../../../functions/domain/roles';
import {getSearchPrefixes} from '../../../functions/domain/search';

const CREATED_AT = new Date('2026-03-02T09:00:00Z');

function buildUser(role, orgId, displayName) {
  return {
    email: 'user@test.example',
    role,
    orgId,
    displayName,
    toothNotation: null,
    language: null,
    createdAt: CREATED_AT,
  };
}

function buildOrganization(kind, ownerId) {
  const contactDetails = {name: 'Harbour', address: '', phone: '', licenseNumber: '', timeZone: 'UTC'};
  return {...contactDetails, kind, ownerId, connectCode: null, currency: 'USD', createdAt: CREATED_AT, deletedAt: null};
}

export function buildSubscription(userId, overrides) {
  return {userId, active: true, productId: 'cuspline.monthly', expiresAt: new Date(Date.now() + DAY_MS), ...overrides};
}

export function buildDraftPhoto(storagePath = getPhotoPath('draft', 'photo')) {
  return {id: 'photo', storagePath, width: 800, height: 600, uploadState: 'pending', takenAt: CREATED_AT.toISOString()};
}

const COMMON_CASE_FIELDS = {
  practiceId: 'practice',
  dentistId: 'dentist',
  labId: 'lab',
  labName: 'Northlight Lab',
  patientId: 'patient',
  patientName: 'Maria Santos',
  teeth: [36],
  notes: '',
  dueDate: '2026-03-12',
  enclosures: [],
  scanReference: '',
  disinfected: false,
  remakeOf: {caseId: 'original', caseNumber: 7, reason: 'fit'},
  searchPrefixes: getSearchPrefixes('Maria Santos'),
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
};

export const DRAFT_LINE = {
  id: 'line',
  groupKind: 'single',
  teeth: [36],
  ponticTeeth: [],
  serviceItemId: 'crown',
  itemName: 'Zirconia crown',
  materialDetail: '',
  shade: 'A2',
  quantity: null,
  details: {},
};

const SENT_CASE = {
  ...COMMON_CASE_FIELDS,
  status: 'sent',
  assigneeId: 'assignedEmployee',
  unreadCounts: {practice: 1, lab: 1},
  closedAt: null,
};
const MESSAGE = {senderId: 'dentist', text: 'Hello', sentAt: CREATED_AT, readAt: null};
const NOTIFICATION = {type: 'accepted', caseId: 'sent', parameters: {}, createdAt: CREATED_AT, readAt: null};

/** The database that every rules test starts from. Only "practice" and "lab" are linked. */
export const DOCUMENTS = {
  'users/dentist': buildUser('dentist', 'practice', 'Dr Ada Okafor'),
  'users/otherDentist': buildUser('dentist', 'otherPractice', 'Dr Ben Adler'),
  'users/labOwner': buildUser('technician', 'lab', 'Kenji Mori'),
  'users/otherLabOwner': buildUser('technician', 'otherLab', 'Lena Voss'),
  'users/assignedEmployee': buildUser('employee', 'lab', 'Ines Duarte'),
  'users/unassignedEmployee': buildUser('employee', 'lab', 'Tom Reyes'),
  'users/dentist/notifications/notification': NOTIFICATION,
  'users/assignedEmployee/notifications/notification': {...NOTIFICATION, type: 'assigned'},
  'users/dentist/templates/template': {
    name: 'Posterior crown',
    labId: 'lab',
    serviceItemId: 'crown',
    materialDetail: '',
    details: {},
    createdAt: CREATED_AT,
  },
  'organizations/practice': buildOrganization('practice', 'dentist'),
  'organizations/otherPractice': buildOrganization('practice', 'otherDentist'),
  'organizations/lab': buildOrganization('lab', 'labOwner'),
  'organizations/otherLab': buildOrganization('lab', 'otherLabOwner'),
  'organizations/lab/monthlyStats/2026-03': {month: '2026-03', revenue: 12000},
  'subscriptions/dentist': buildSubscription('dentist'),
  'subscriptions/otherDentist': buildSubscription('otherDentist'),
  'subscriptions/labOwner': buildSubscription('labOwner'),
  'subscriptions/otherLabOwner': buildSubscription('otherLabOwner'),
  'labLinks/practice_lab': {practiceId: 'practice', labId: 'lab', createdAt: CREATED_AT, lastSentAt: null},
  'inviteCodes/ABCD2345': {labId: 'lab', createdAt: CREATED_AT, expiresAt: CREATED_AT, redeemedBy: null},
  'patients/patient': {
    practiceId: 'practice',
    fullName: 'Maria Santos',
    birthYear: 1968,
    reference: 'P-104',
    searchPrefixes: getSearchPrefixes('Maria Santos P-104'),
    createdAt: CREATED_AT,
    lastActivityAt: CREATED_AT,
    deletedAt: null,
  },
  'serviceItems/crown': {
    labId: 'lab',
    name: 'Zirconia crown',
    restorationType: 'crown',
    material: 'Multilayer zirconia',
    unitPrice: 12000,
    pricingUnit: 'tooth',
    turnaroundDays: 5,
    active: true,
  },
  'cases/draft': {...COMMON_CASE_FIELDS, status: 'draft', draftLines: [DRAFT_LINE], draftPhotos: [buildDraftPhoto()]},
  'cases/sent': SENT_CASE,
  'cases/sent/lines/line': {caseId: 'sent', index: 0, shade: 'A2'},
  'cases/sent/photos/photo': {caseId: 'sent', storagePath: getPhotoPath('sent', 'photo'), uploadState: 'pending'},
  'cases/sent/statusEvents/event': {caseId: 'sent', status: 'sent', byUserId: 'dentist', at: CREATED_AT},
  'cases/sent/amendments/amendment': {caseId: 'sent', byUserId: 'dentist', acknowledgedAt: null},
  'cases/sent/messages/message': {...MESSAGE, caseId: 'sent'},
  'cases/completed': {...SENT_CASE, status: 'completed', closedAt: new Date(0)},
  'cases/completed/messages/message': {...MESSAGE, caseId: 'completed'},
  'casePrices/sent': {practiceId: 'practice', labId: 'lab', totalPrice: 12000, completedMonth: '2026-03'},
  'reportConfigs/lab': {labId: 'lab', sections: REPORT_SECTIONS, employeeVisible: false},
  'caseCounters/lab': {lastCaseNumber: 8},
  'rateLimits/dentist': {failureCount: 1},
  'usedReceipts/receipt': {userId: 'dentist'},
};

/** Builds a valid text message from senderId in the case "sent". */
export function buildMessage(senderId, overrides) {
  const {displayName, role} = DOCUMENTS[`users/${senderId}`];
  return {
    caseId: 'sent',
    senderId,
    senderName: displayName,
    senderSide: getSide(role),
    text: 'Is the margin clear?',
    photoPath: null,
    photoWidth: null,
    photoHeight: null,
    sentAt: serverTimestamp(),
    readAt: null,
    ...overrides,
  };
}

export const MESSAGE_PHOTO = {photoPath: getPhotoPath('sent', 'photo'), photoWidth: 800, photoHeight: 600};
