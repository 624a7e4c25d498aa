import {AppError} from '../services/AppError';

/** Gives the queues access to the server only while Firebase Auth has the outbox's own user signed in. */
export function createOutboxSession({firebase, mediaStore}, initialUser) {
  const runningAttempts = new Set();
  let conditions = {user: initialUser, isStarted: false, isPaused: true};

  const isSignedIn = () => conditions.isStarted && firebase.auth.currentUser?.uid === initialUser.id;

  function createAccess(isAbandoned) {
    const isActive = () => isSignedIn() && !isAbandoned();

    function guardService(service) {
      if (!isActive()) {
        throw new AppError('sign-in-required', `The session of userId ${initialUser.id} has ended`, {
          isTransient: true,
        });
      }
      return service;
    }

    return {
      isActive,
      isAbandoned,
      getUser: () => conditions.user,
      getFirebase: () => guardService(firebase),
      getMediaStore: () => guardService(mediaStore),
    };
  }

  function abandonAttempts() {
    const error = new AppError('server-unreachable', 'The attempt started before the last pause', {isTransient: true});
    runningAttempts.forEach(attempt => attempt.reject(error));
    runningAttempts.clear();
  }

  return {
    ...createAccess(() => false),
    canRun: () => isSignedIn() && !conditions.isPaused,

    /**
     * Settles like sendRequests(attemptSession), but rejects when the session resumes, because a request on the previous
     * connection may hang until its timeout. attemptSession is then inactive, so the attempt makes no further request.
     */
    runAttempt(sendRequests) {
      return new Promise((resolve, reject) => {
        const attempt = {reject};
        runningAttempts.add(attempt);
        sendRequests(createAccess(() => !runningAttempts.has(attempt)))
          .finally(() => runningAttempts.delete(attempt))
          .then(resolve, reject);
      });
    },

    setConditions(changes) {
      if (conditions.isPaused && changes.isPaused === false) {
        abandonAttempts();
      }
      conditions = {...conditions, ...changes};
    },
  };
}
