import {initializeApp} from 'firebase-admin/app';
import {registerAccount} from './accounts/registerAccount.js';
import {createVerifyPurchase} from './subscriptions/verifyPurchase.js';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions({receiptVerifier}) {
  initializeApp();
  return {
    registerAccount,
    verifyPurchase: createVerifyPurchase(receiptVerifier),
  };
}
