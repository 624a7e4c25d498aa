import {getAuth} from 'firebase-admin/auth';
import {createRefusal} from '../common/refusals.js';

const MAX_SIGN_IN_AGE_SECONDS = 5 * 60;

async function hasLogin(userId) {
  const {users} = await getAuth().getUsers([{uid: userId}]);
  return users.length > 0;
}

/** Refuses a deleted account, whose ID token stays valid for up to an hour. */
export async function assertLoginExists(userId) {
  if (!(await hasLogin(userId))) {
    throw createRefusal('account-deleted', `User ${userId} does not exist in Firebase Authentication`);
  }
}

/** auth_time is the last password entry in epoch seconds; a token refresh does not change it. */
export function assertRecentSignIn(token) {
  const isRecent = Date.now() / 1000 - token.auth_time <= MAX_SIGN_IN_AGE_SECONDS;
  if (!isRecent) {
    throw createRefusal(
      'recent-sign-in-required',
      `auth_time must be within the last ${MAX_SIGN_IN_AGE_SECONDS} seconds, received ${token.auth_time}`,
    );
  }
}

export async function deleteLogin(userId) {
  if (await hasLogin(userId)) {
    await getAuth().deleteUser(userId);
  }
}
