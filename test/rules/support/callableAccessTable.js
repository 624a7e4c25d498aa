import {randomUUID} from 'node:crypto';
import {createFakeReceipt} from '../../../dev/functions/fakeReceipts';
import {DAY_MS} from '../../../functions/domain/dates';
import {callAs} from '../../support/clients';
import {buildSendRequest} from '../../support/fixtures';
import {createAssignedCase} from './callableScenario';
import {DENTIST, LAB_MEMBERS, OWNERS} from './callers';

const ALL_DENTISTS = [...DENTIST, 'otherDentist'];
const ALL_LAB_STAFF = [...LAB_MEMBERS, 'otherLabOwner'];
const INACTIVE_DENTISTS = ['unsubscribedDentist', 'lapsedDentist'];
const INACTIVE_LAB_OWNERS = ['unsubscribedLabOwner', 'lapsedLabOwner'];

const LAB_OWNER_CASE_OUTCOMES = {
  allowed: ['labOwner'],
  'subscription-inactive': INACTIVE_LAB_OWNERS,
  'case-not-found': ['otherLabOwner'],
};

const CASE_PARTY_OUTCOMES = {
  allowed: ['dentist', 'labOwner', 'assignedEmployee'],
  'subscription-inactive': [...INACTIVE_DENTISTS, ...INACTIVE_LAB_OWNERS, 'lapsedEmployee'],
  'case-not-found': ['otherDentist', 'otherLabOwner', 'unassignedEmployee'],
  'employee-removed': ['removedEmployee'],
};

async function createCaseInput(scenario, fields) {
  const {id} = await createAssignedCase(scenario);
  return {caseId: id, ...fields};
}

async function createAmendInput(scenario) {
  const {id, lineSummaries} = await createAssignedCase(scenario);
  return {caseId: id, requestId: randomUUID(), lineId: lineSummaries[0].id, lineUpdates: {shade: 'B1'}};
}

async function createAcknowledgeInput(scenario) {
  const amendInput = await createAmendInput(scenario);
  await callAs(scenario.dentist, 'amendCase', amendInput);
  return {caseId: amendInput.caseId, amendmentId: amendInput.requestId};
}

function createInviteInput({labOwner}) {
  return callAs(labOwner, 'createInviteCode');
}

/**
 * For each callable, a valid input and the callers with each outcome. The signed-out caller always gets
 * sign-in-required, and an unlisted caller gets role-not-allowed.
 */
export const CALLABLE_ACCESS_TABLE = {
  registerAccount: {
    createInput: () => ({
      role: 'dentist',
      displayName: 'Ada',
      organizationName: 'Bay',
      currency: 'USD',
      timeZone: 'UTC',
    }),
    // A registered dentist's call is a retry, which returns the existing orgId.
    outcomes: {allowed: ['noClaims', ...ALL_DENTISTS], 'already-registered': [...ALL_LAB_STAFF, 'removedEmployee']},
  },
  deleteAccount: {
    createInput: () => ({}),
    outcomes: {allowed: ['noClaims', ...ALL_DENTISTS, ...ALL_LAB_STAFF, 'removedEmployee']},
  },
  verifyPurchase: {
    createInput: () => ({
      receipt: createFakeReceipt({
        transactionId: randomUUID(),
        productId: 'cuspline.monthly',
        expiresAt: Date.now() + DAY_MS,
      }),
    }),
    outcomes: {allowed: [...OWNERS, 'otherDentist', 'otherLabOwner']},
  },
  createInviteCode: {
    createInput: () => ({}),
    outcomes: {allowed: ['labOwner', 'otherLabOwner'], 'subscription-inactive': INACTIVE_LAB_OWNERS},
  },
  revokeInviteCode: {
    createInput: createInviteInput,
    // The call succeeds without effect for another lab's code, because a refusal would confirm that the code exists.
    outcomes: {allowed: ['labOwner', 'otherLabOwner'], 'subscription-inactive': INACTIVE_LAB_OWNERS},
  },
  redeemInviteCode: {
    createInput: async scenario => ({...(await createInviteInput(scenario)), displayName: 'Tom Reyes'}),
    outcomes: {allowed: ['noClaims', 'removedEmployee'], 'already-registered': [...ALL_DENTISTS, ...ALL_LAB_STAFF]},
  },
  removeEmployee: {
    createInput: ({employee}) => ({employeeId: employee.userId}),
    outcomes: {
      allowed: ['labOwner'],
      'subscription-inactive': INACTIVE_LAB_OWNERS,
      'employee-not-found': ['otherLabOwner'],
    },
  },
  redeemConnectCode: {
    createInput: ({labOwner}) => ({code: labOwner.connectCode}),
    outcomes: {allowed: ['dentist', 'otherDentist'], 'subscription-inactive': INACTIVE_DENTISTS},
  },
  sendCase: {
    createInput: scenario => buildSendRequest(scenario),
    // The patient and the lab link are not the other dentist's.
    outcomes: {allowed: ['dentist'], 'subscription-inactive': INACTIVE_DENTISTS, 'invalid-input': ['otherDentist']},
  },
  transitionCase: {
    createInput: (scenario, callerName) =>
      createCaseInput(scenario, {
        requestId: randomUUID(),
        toStatus: ALL_DENTISTS.includes(callerName) ? 'cancelled' : 'accepted',
      }),
    outcomes: CASE_PARTY_OUTCOMES,
  },
  assignCase: {
    createInput: scenario => createCaseInput(scenario, {assigneeId: null}),
    outcomes: LAB_OWNER_CASE_OUTCOMES,
  },
  declineCase: {
    createInput: scenario => createCaseInput(scenario, {reason: 'Fully booked'}),
    outcomes: LAB_OWNER_CASE_OUTCOMES,
  },
  markMessagesRead: {createInput: scenario => createCaseInput(scenario), outcomes: CASE_PARTY_OUTCOMES},
  amendCase: {
    createInput: createAmendInput,
    outcomes: {allowed: ['dentist'], 'subscription-inactive': INACTIVE_DENTISTS, 'case-not-found': ['otherDentist']},
  },
  acknowledgeAmendment: {
    createInput: createAcknowledgeInput,
    outcomes: {
      allowed: ['labOwner', 'assignedEmployee'],
      'subscription-inactive': [...INACTIVE_LAB_OWNERS, 'lapsedEmployee'],
      'case-not-found': ['otherLabOwner', 'unassignedEmployee'],
      'employee-removed': ['removedEmployee'],
    },
  },
  getLabReport: {
    createInput: () => ({monthCount: 1}),
    outcomes: {allowed: ALL_LAB_STAFF, 'employee-removed': ['removedEmployee']},
  },
};
