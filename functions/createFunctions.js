import {initializeApp} from 'firebase-admin/app';
import {deleteAccount} from './accounts/deleteAccount.js';
import {registerAccount} from './accounts/registerAccount.js';
import {acknowledgeAmendment} from './amendments/acknowledgeAmendment.js';
import {amendCase} from './amendments/amendCase.js';
import {assignCase} from './cases/assignCase.js';
import {declineCase} from './cases/declineCase.js';
import {sendCase} from './cases/sendCase.js';
import {transitionCase} from './cases/transitionCase.js';
import {markMessagesRead} from './chat/markMessagesRead.js';
import {updateUnreadCounts} from './chat/updateUnreadCounts.js';
import {createInviteCode} from './employees/createInviteCode.js';
import {redeemInviteCode} from './employees/redeemInviteCode.js';
import {removeEmployee} from './employees/removeEmployee.js';
import {revokeInviteCode} from './employees/revokeInviteCode.js';
import {redeemConnectCode} from './labs/redeemConnectCode.js';
import {getLabReport} from './reports/getLabReport.js';
import {createVerifyPurchase} from './subscriptions/verifyPurchase.js';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions({receiptVerifier}) {
  initializeApp();
  return {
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
    verifyPurchase: createVerifyPurchase(receiptVerifier),
  };
}
