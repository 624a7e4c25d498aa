import {AppError} from '../services/AppError';

/** Gives the queues access to the server only while Firebase Auth has the outbox's own user signed in. */
export function createOutboxSession({firebase, mediaStore}, initialUser) {
  let conditions = {user: initialUser, isStarted: false, isPaused: true};

  const isActive = () => conditions.isStarted && firebase.auth.currentUser?.uid === initialUser.id;

  function guardService(service) {
    if (!isActive()) {
      throw new AppError('sign-in-required', `userId ${initialUser.id} is not signed in`, {isTransient: true});
    }
    return service;
  }

  return {
    isActive,
    canRun: () => isActive() && !conditions.isPaused,
    getUser: () => conditions.user,
    getFirebase: () => guardService(firebase),
    getMediaStore: () => guardService(mediaStore),
    setConditions(changes) {
      conditions = {...conditions, ...changes};
    },
  };
}
