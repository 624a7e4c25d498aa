import {getFirestore} from 'firebase-admin/firestore';
import {CODE_ATTEMPT_WINDOW_MINUTES, MAX_FAILED_CODE_ATTEMPTS} from '../domain/limits.js';
import {getReference, readDocument} from './documents.js';
import {createRefusal} from './refusals.js';

const WINDOW_MS = CODE_ATTEMPT_WINDOW_MINUTES * 60 * 1000;
const COUNTED_ERROR_CODES = ['code-not-found', 'code-expired'];

async function readCurrentWindow(transaction, rateLimitPath) {
  const rateLimit = await readDocument(rateLimitPath, transaction);
  const now = Date.now();
  return rateLimit && now < rateLimit.expiresAt ? rateLimit : {failedAttemptCount: 0, expiresAt: now + WINDOW_MS};
}

/**
 * Runs redeemCode(transaction) under userId's limit of failed attempts. The lookup and the counter share one
 * transaction, so concurrent attempts cannot exceed the limit. redeemCode must refuse before its first write.
 */
export async function runCodeRedemption(userId, redeemCode) {
  const rateLimitPath = `rateLimits/${userId}`;
  const {result, refusal} = await getFirestore().runTransaction(async transaction => {
    const {failedAttemptCount, expiresAt} = await readCurrentWindow(transaction, rateLimitPath);
    if (failedAttemptCount >= MAX_FAILED_CODE_ATTEMPTS) {
      throw createRefusal('too-many-attempts', `User ${userId} has ${failedAttemptCount} failed code attempts`);
    }
    try {
      return {result: await redeemCode(transaction)};
    } catch (error) {
      if (!COUNTED_ERROR_CODES.includes(error.details?.errorCode)) {
        throw error;
      }
      // Throwing here would roll back the counter, so the refusal is thrown after the commit.
      transaction.set(getReference(rateLimitPath), {
        failedAttemptCount: failedAttemptCount + 1,
        expiresAt: new Date(expiresAt),
      });
      return {refusal: error};
    }
  });
  if (refusal) {
    throw refusal;
  }
  return result;
}
