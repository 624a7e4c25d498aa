import {createFunctions} from './createFunctions.js';

// No store is connected, so no receipt can be confirmed. docs/integrations.md describes how to connect one.
const receiptVerifier = {verify: async () => null};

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
} = createFunctions({receiptVerifier});
