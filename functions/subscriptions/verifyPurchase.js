import {createHash} from 'node:crypto';
import {getFirestore} from 'firebase-admin/firestore';
import * as z from 'zod';
import {defineMemberCallable} from '../common/callables.js';
import {getReference, readDocument} from '../common/documents.js';
import {createRefusal} from '../common/refusals.js';
import {buildRequiredTextSchema} from '../domain/fields.js';
import {OWNER_ROLES} from '../domain/roles.js';

const MAX_RECEIPT_LENGTH = 100000;

const inputSchema = z.object({receipt: buildRequiredTextSchema(MAX_RECEIPT_LENGTH)});

async function recordPurchase(transaction, userId, {transactionId, productId, expiresAt}) {
  const receiptPath = `usedReceipts/${createHash('sha256').update(transactionId).digest('hex')}`;
  const subscriptionPath = `subscriptions/${userId}`;
  const [usedReceipt, subscription] = await Promise.all([
    readDocument(receiptPath, transaction),
    readDocument(subscriptionPath, transaction),
  ]);
  if (usedReceipt && usedReceipt.userId !== userId) {
    throw createRefusal('receipt-already-used', `transactionId ${transactionId} belongs to another account`);
  }
  transaction.set(getReference(receiptPath), {userId});

  // Restoring an older receipt must not shorten the current subscription.
  const isSuperseded = subscription?.active && (subscription.expiresAt ?? Infinity) >= expiresAt;
  if (!isSuperseded) {
    transaction.set(getReference(subscriptionPath), {userId, active: true, productId, expiresAt: new Date(expiresAt)});
  }
}

/**
 * receiptVerifier.verify(receipt) resolves to {transactionId, productId, expiresAt} with expiresAt in epoch
 * milliseconds, or to null when the store does not confirm the receipt.
 */
export function createVerifyPurchase(receiptVerifier) {
  return defineMemberCallable(
    {inputSchema, roles: OWNER_ROLES, requiresSubscription: false},
    async ({receipt}, caller) => {
      const purchase = await receiptVerifier.verify(receipt);
      if (!purchase) {
        throw createRefusal('receipt-invalid', 'receiptVerifier rejected the receipt');
      }
      await getFirestore().runTransaction(transaction => recordPurchase(transaction, caller.userId, purchase));
    },
  );
}
