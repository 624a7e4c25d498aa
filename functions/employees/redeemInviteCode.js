import {getAuth} from 'firebase-admin/auth';
import {buildUser} from '../accounts/buildUser.js';
import {assertLoginExists} from '../accounts/logins.js';
import {defineCallable} from '../common/callables.js';
import {runCodeRedemption} from '../common/codeRedemption.js';
import {getReference, readDocument} from '../common/documents.js';
import {createRefusal} from '../common/refusals.js';
import {inviteRedemptionSchema} from '../domain/account.js';

function assertRedeemable(code, invite) {
  if (!invite) {
    throw createRefusal('code-not-found', `Invite code ${code} does not exist`);
  }
  if (invite.redeemedBy || invite.expiresAt <= Date.now()) {
    throw createRefusal('code-expired', `Invite code ${code} is expired or already redeemed`);
  }
}

async function joinLab(transaction, {code, displayName}, auth) {
  const [userPath, invitePath] = [`users/${auth.uid}`, `inviteCodes/${code}`];
  const [user, invite] = await Promise.all([
    readDocument(userPath, transaction),
    readDocument(invitePath, transaction),
  ]);
  // An earlier attempt committed, possibly without setting the claims.
  if (invite?.redeemedBy === auth.uid && user?.orgId === invite.labId) {
    return invite.labId;
  }
  if (user?.orgId) {
    throw createRefusal('already-registered', `User ${auth.uid} is a member of orgId ${user.orgId}`);
  }
  assertRedeemable(code, invite);

  const membership = {role: 'employee', displayName, orgId: invite.labId};
  if (user) {
    transaction.update(getReference(userPath), membership);
  } else {
    transaction.create(getReference(userPath), buildUser({...membership, email: auth.token.email}));
  }
  transaction.update(getReference(invitePath), {redeemedBy: auth.uid});
  return invite.labId;
}

export const redeemInviteCode = defineCallable({inputSchema: inviteRedemptionSchema}, async (request, auth) => {
  await assertLoginExists(auth.uid);
  const orgId = await runCodeRedemption(auth.uid, transaction => joinLab(transaction, request, auth));
  await getAuth().setCustomUserClaims(auth.uid, {role: 'employee', orgId});
  return {orgId};
});
