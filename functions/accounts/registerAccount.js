import {getAuth} from 'firebase-admin/auth';
import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import {defineCallable} from '../common/callables.js';
import {getReference, readDocument} from '../common/documents.js';
import {generateCode} from '../common/generateCode.js';
import {createRefusal} from '../common/refusals.js';
import {registrationSchema} from '../domain/account.js';
import {REPORT_SECTIONS} from '../domain/reports.js';
import {buildUser} from './buildUser.js';
import {assertLoginExists} from './logins.js';

function createAccountDocuments(transaction, auth, {role, displayName, organizationName, currency, timeZone}) {
  const organizationReference = getFirestore().collection('organizations').doc();
  const orgId = organizationReference.id;
  const isLab = role === 'technician';

  transaction.create(organizationReference, {
    kind: isLab ? 'lab' : 'practice',
    name: organizationName,
    connectCode: isLab ? generateCode() : null,
    ownerId: auth.uid,
    currency,
    timeZone,
    address: '',
    phone: '',
    licenseNumber: '',
    createdAt: FieldValue.serverTimestamp(),
    deletedAt: null,
  });
  transaction.create(getReference(`users/${auth.uid}`), buildUser({email: auth.token.email, role, displayName, orgId}));
  if (isLab) {
    transaction.create(getReference(`reportConfigs/${orgId}`), {
      labId: orgId,
      sections: REPORT_SECTIONS,
      employeeVisible: false,
    });
  }
  return orgId;
}

export const registerAccount = defineCallable({inputSchema: registrationSchema}, async (registration, auth) => {
  await assertLoginExists(auth.uid);
  const orgId = await getFirestore().runTransaction(async transaction => {
    const user = await readDocument(`users/${auth.uid}`, transaction);
    if (user && user.role !== registration.role) {
      throw createRefusal(
        'already-registered',
        `User ${auth.uid} has role ${user.role}, received ${registration.role}`,
      );
    }
    // An existing document means that an earlier attempt committed, possibly without setting the claims.
    return user ? user.orgId : createAccountDocuments(transaction, auth, registration);
  });
  await getAuth().setCustomUserClaims(auth.uid, {role: registration.role, orgId});
  return {orgId};
});
