import {createFunctions} from '../../functions/createFunctions.js';
import {fakeReceiptVerifier} from './fakeReceipts.js';

export const {registerAccount, verifyPurchase} = createFunctions({receiptVerifier: fakeReceiptVerifier});
