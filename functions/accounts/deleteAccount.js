import {getFirestore} from 'firebase-admin/firestore';
import * as z from 'zod';
import {deleteDocuments} from '../common/batchWrites.js';
import {defineCallable} from '../common/callables.js';
import {buildQuery, getReference, readDocument} from '../common/documents.js';
import {endMembership} from '../employees/endMembership.js';
import {closeOrganization} from './closeOrganization.js';
import {assertRecentSignIn, deleteLogin} from './logins.js';

const inputSchema = z.object({});

function leaveOrganization(user) {
  return user.role === 'employee' ? endMembership(user, user.orgId) : closeOrganization(user);
}

function deleteUserData(userId) {
  return Promise.all([
    getFirestore().recursiveDelete(getReference(`users/${userId}`)),
    getReference(`rateLimits/${userId}`).delete(),
    deleteDocuments(buildQuery('usedReceipts', ['userId', '==', userId])),
  ]);
}

export const deleteAccount = defineCallable({inputSchema}, async (_, auth) => {
  assertRecentSignIn(auth.token);
  const user = await readDocument(`users/${auth.uid}`);
  if (user?.orgId) {
    await leaveOrganization(user);
  }
  await deleteUserData(auth.uid);
  // The login goes last, so that the user can sign in and retry after a failure in any earlier step.
  await deleteLogin(auth.uid);
});
