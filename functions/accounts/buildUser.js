import {FieldValue} from 'firebase-admin/firestore';

export function buildUser({email, role, displayName, orgId}) {
  return {
    email,
    role,
    displayName,
    orgId,
    toothNotation: null,
    language: null,
    createdAt: FieldValue.serverTimestamp(),
  };
}
