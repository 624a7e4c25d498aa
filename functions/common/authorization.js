import {getSubscriptionState} from '../domain/subscription.js';
import {readDocument} from './documents.js';
import {createRefusal} from './refusals.js';

/** Returns the caller as {userId, role, orgId, displayName, organization}, or refuses a role outside roles. */
export async function authorizeMember(auth, roles) {
  const {role, orgId} = auth.token;
  if (!roles.includes(role)) {
    throw createRefusal('role-not-allowed', `role must be one of ${roles.join(', ')}, received ${role}`);
  }
  const [user, organization] = await Promise.all([
    readDocument(`users/${auth.uid}`),
    orgId && readDocument(`organizations/${orgId}`),
  ]);
  // An ID token keeps its claims for up to an hour after the employee is removed or the account is deleted.
  if (!user) {
    throw createRefusal('account-deleted', `User ${auth.uid} has no users document`);
  }
  if (!organization || user.orgId !== orgId) {
    throw createRefusal('employee-removed', `User ${auth.uid} is no longer a member of orgId ${orgId}`);
  }
  return {userId: auth.uid, role, orgId, displayName: user.displayName, organization};
}

/** The owner's subscription covers every member of organization. */
export async function assertActiveSubscription(organization) {
  const state = getSubscriptionState(await readDocument(`subscriptions/${organization.ownerId}`), Date.now());
  if (state !== 'active') {
    throw createRefusal('subscription-inactive', `Subscription state of orgId ${organization.id} is ${state}`);
  }
}
