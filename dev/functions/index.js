import {createFunctions} from '../../functions/createFunctions.js';
import {fakeReceiptVerifier} from './fakeReceipts.js';

export const {
  acknowledgeAmendment,
  amendCase,
  assignCase,
  createInviteCode,
  declineCase,
  deleteAccount,
  getLabReport,
  markMessagesRead,
  redeemConnectCode,
  redeemInviteCode,
  registerAccount,
  removeEmployee,
  revokeInviteCode,
  sendCase,
  transitionCase,
  updateUnreadCounts,
  verifyPurchase,
} = createFunctions({receiptVerifier: fakeReceiptVerifier});

export {media} from './media.js';
