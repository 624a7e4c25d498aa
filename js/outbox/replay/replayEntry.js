import {getSubscriptionState} from '../../../functions/domain/subscription';
import {AppError} from '../../services/AppError';
import {fetchDocument} from '../../services/documents';
import {normalizeError} from '../../services/normalizeError';
import {deleteDraft, removePhoto, saveDraft, savePhoto, sendCase} from './caseWrites';
import {sendMessage} from './messageWrites';
import {deletePatient, savePatient} from './patientWrites';

const WRITERS_BY_TYPE = {
  deleteDraft,
  deletePatient,
  removePhoto,
  saveDraft,
  savePatient,
  savePhoto,
  sendCase,
  sendMessage,
};

// These describe the account's state, so the same entry can succeed later.
const RETRIED_ERROR_CODES = ['subscription-inactive', 'sign-in-required'];

/** Resolves to the result of request, or to {refusal} when it fails permanently. */
async function catchRefusal(request) {
  try {
    return await request;
  } catch (cause) {
    const error = normalizeError(cause);
    if (error.isTransient || RETRIED_ERROR_CODES.includes(error.errorCode)) {
      throw error;
    }
    return {refusal: error};
  }
}

async function assertActiveSubscription(session) {
  const {ownerId} = await fetchDocument(session.getFirebase(), `organizations/${session.getUser().orgId}`);
  const subscription = await fetchDocument(session.getFirebase(), `subscriptions/${ownerId}`);
  if (getSubscriptionState(subscription, Date.now()) !== 'active') {
    throw new AppError('subscription-inactive', `The subscription of ownerId ${ownerId} is not active`);
  }
}

async function attemptEntry(session, entry, queue) {
  const outcome = await catchRefusal(WRITERS_BY_TYPE[entry.type](session, entry, queue));
  // The rules give no reason for a denial, and the subscription's listener may not have reported a lapse yet.
  if (outcome.refusal?.errorCode === 'permission-denied') {
    await catchRefusal(assertActiveSubscription(session));
  }
  return outcome;
}

/**
 * Writes entry to the server, which is safe to repeat. Resolves to {refusal}, to {conflictingCase} when the case was
 * already sent, or to {removedPaths?} on success. Rejects when the entry must be retried.
 */
export async function replayEntry(session, entry, queue) {
  const outcome = await attemptEntry(session, entry, queue);
  // One denial can result from a race with a renewal, or with another device's send.
  return outcome.refusal?.errorCode === 'permission-denied' ? attemptEntry(session, entry, queue) : outcome;
}
