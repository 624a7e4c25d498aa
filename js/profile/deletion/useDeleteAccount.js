import {isLoginDeleted, reauthenticate, signOut} from '../../account/authentication';
import {useSessionStore} from '../../account/session/SessionProvider';
import {deleteOutbox} from '../../outbox/deleteOutbox';
import {callFunction} from '../../services/callFunction';

async function requestDeletion({firebase}, user) {
  try {
    await callFunction(firebase, 'deleteAccount', {});
  } catch (error) {
    // After a lost response a retry is impossible, because the login no longer exists.
    if (!(await isLoginDeleted(user))) {
      throw error;
    }
  }
}

/** Returns the action that deletes the account and its queued work. It completes after its screen has unmounted. */
export function useDeleteAccount() {
  const sessionStore = useSessionStore();

  return async function deleteAccount(services, {password}) {
    const {user} = await reauthenticate(services, password);
    sessionStore.setState({isDeleting: true});
    try {
      await requestDeletion(services, user);
      await signOut(services);
      await deleteOutbox(services.storage, user.uid);
    } finally {
      sessionStore.setState({isDeleting: false});
    }
  };
}
