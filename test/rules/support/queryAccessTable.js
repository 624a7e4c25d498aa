import {LAB_VISIBLE_STATUSES, STATUSES} from '../../../functions/domain/caseStatus';
import {ASSIGNEE, DENTIST, LAB_OWNER} from './callers';

const BY_PRACTICE = ['practiceId', '==', 'practice'];
const BY_LAB = ['labId', '==', 'lab'];
const BY_ASSIGNEE = ['assigneeId', '==', 'assignedEmployee'];
const BY_PREFIX = ['searchPrefixes', 'array-contains', 'mar'];
const WITHOUT_DRAFTS = ['status', 'in', LAB_VISIBLE_STATUSES];

export const ASSIGNED_CASE_FILTERS = [BY_LAB, WITHOUT_DRAFTS, BY_ASSIGNEE];

/** Rows of [collectionPath, title, filters, the callers that may list and count the result]. */
export const QUERY_ACCESS_TABLE = [
  [
    'users',
    'employees of the lab',
    [
      ['orgId', '==', 'lab'],
      ['role', '==', 'employee'],
    ],
    LAB_OWNER,
  ],
  ['users', 'members of the lab in any role', [['orgId', '==', 'lab']], []],
  ['users', 'employees of any lab', [['role', '==', 'employee']], []],
  ['labLinks', 'by practice', [BY_PRACTICE], DENTIST],
  ['labLinks', 'by lab', [BY_LAB], LAB_OWNER],
  ['inviteCodes', 'by lab', [BY_LAB], LAB_OWNER],
  ['patients', 'by practice and prefix', [BY_PRACTICE, ['deletedAt', '==', null], BY_PREFIX], DENTIST],
  ['serviceItems', 'active, by lab', [BY_LAB, ['active', '==', true]], [...DENTIST, ...LAB_OWNER]],
  ['cases', 'by practice and patient', [BY_PRACTICE, ['patientId', '==', 'patient']], DENTIST],
  ['cases', 'by lab and one status', [BY_LAB, ['status', '==', 'sent']], LAB_OWNER],
  ['cases', 'unread, by lab', [BY_LAB, WITHOUT_DRAFTS, ['unreadCounts.lab', '>', 0]], LAB_OWNER],
  ['cases', 'by lab without a status', [BY_LAB], []],
  ['cases', 'by lab, drafts included', [BY_LAB, ['status', 'in', STATUSES]], []],
  ['cases', 'by assignee and prefix', [...ASSIGNED_CASE_FILTERS, BY_PREFIX], [...LAB_OWNER, ...ASSIGNEE]],
  ['casePrices', 'by practice', [BY_PRACTICE], DENTIST],
  ['casePrices', 'by lab and month', [BY_LAB, ['completedMonth', '==', '2026-03']], LAB_OWNER],
];
