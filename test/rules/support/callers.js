import {DAY_MS} from '../../../functions/domain/dates';
import {buildSubscription, DOCUMENTS} from './documents';

function buildCaller(userId, documentOverrides = {}) {
  const {role, orgId} = DOCUMENTS[`users/${userId}`];
  return {userId, claims: {role, orgId}, documentOverrides};
}

function buildLapse(ownerId) {
  return {[`subscriptions/${ownerId}`]: buildSubscription(ownerId, {expiresAt: new Date(Date.now() - DAY_MS)})};
}

/**
 * A caller without claims, unsubscribed, lapsed or removed has the userId that would otherwise be allowed, so that
 * the state alone explains a denial. An override of null deletes the document.
 */
export const CALLERS = {
  signedOut: {...buildCaller('dentist'), claims: null},
  noClaims: {...buildCaller('dentist'), claims: {}},
  dentist: buildCaller('dentist'),
  unsubscribedDentist: buildCaller('dentist', {'subscriptions/dentist': null}),
  lapsedDentist: buildCaller('dentist', buildLapse('dentist')),
  otherDentist: buildCaller('otherDentist'),
  labOwner: buildCaller('labOwner'),
  unsubscribedLabOwner: buildCaller('labOwner', {'subscriptions/labOwner': null}),
  lapsedLabOwner: buildCaller('labOwner', buildLapse('labOwner')),
  otherLabOwner: buildCaller('otherLabOwner'),
  assignedEmployee: buildCaller('assignedEmployee'),
  lapsedEmployee: buildCaller('assignedEmployee', buildLapse('labOwner')),
  unassignedEmployee: buildCaller('unassignedEmployee'),
  removedEmployee: buildCaller('assignedEmployee', {
    'users/assignedEmployee': {...DOCUMENTS['users/assignedEmployee'], orgId: null},
  }),
};

// Each group includes every subscription state, since reads need no subscription.
export const DENTIST = ['dentist', 'unsubscribedDentist', 'lapsedDentist'];
export const LAB_OWNER = ['labOwner', 'unsubscribedLabOwner', 'lapsedLabOwner'];
export const ASSIGNEE = ['assignedEmployee', 'lapsedEmployee'];
export const OWNERS = [...DENTIST, ...LAB_OWNER];
export const LAB_MEMBERS = [...LAB_OWNER, ...ASSIGNEE, 'unassignedEmployee'];
export const CASE_READERS = [...OWNERS, ...ASSIGNEE];
