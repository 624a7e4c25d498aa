/**
 * Ends the signed-in account's plan now, and returns the outcome as a sentence. No client may write a subscription,
 * so this uses the Firestore emulator's REST API, where the "owner" token skips the security rules.
 */
export async function expireSubscription({auth}, {projectId, host, emulators}) {
  await auth.authStateReady();
  if (!auth.currentUser) {
    return 'Sign in to the app first.';
  }
  const {uid, email} = auth.currentUser;
  const documentsUrl = `http://${host}:${emulators.firestore.port}/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(
    `${documentsUrl}/subscriptions/${uid}?updateMask.fieldPaths=expiresAt&currentDocument.exists=true`,
    {
      method: 'PATCH',
      headers: {authorization: 'Bearer owner', 'content-type': 'application/json'},
      body: JSON.stringify({fields: {expiresAt: {timestampValue: new Date().toISOString()}}}),
    },
  );
  if (response.status === 404) {
    return `${email} has no plan of its own.`;
  }
  if (!response.ok) {
    throw new Error(`PATCH of subscriptions/${uid} returned HTTP ${response.status}: ${await response.text()}`);
  }
  return `The plan of ${email} has expired.`;
}
