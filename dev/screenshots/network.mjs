const FUNCTIONS_PATH = '**/us-central1';
const FIRESTORE_PATH = '**/google.firestore.v1.Firestore';
const TRANSACTION_COMMIT_PATH = '**/documents:commit*';
const SIGNED_IN_CHUNK_PATH = '**/*AccountGate*.js';

function leavePending() {}

/** Keeps every write from reaching the emulators, so that a run leaves their data as it was. */
export async function blockWrites(context) {
  await context.route(`${FIRESTORE_PATH}/Write/**`, leavePending);
  // A pending commit would block every other Firestore operation.
  await context.route(TRANSACTION_COMMIT_PATH, route => route.abort());
  await context.route(`${FUNCTIONS_PATH}/**`, route => {
    const request = route.request();
    const isRead = request.method() === 'GET' || request.url().endsWith('/getLabReport');
    return isRead ? route.continue() : route.abort();
  });
}

/** Reports each transaction as committed without sending it, so that the outbox proceeds to its next entry. */
export function acknowledgeTransactions(page) {
  return page.route(TRANSACTION_COMMIT_PATH, route => route.fulfill({json: {}}));
}

export async function suspendReads(page) {
  await page.route(`${FIRESTORE_PATH}/Listen/**`, leavePending);
  await page.route(`${FUNCTIONS_PATH}/**`, leavePending);
}

export function suspendSignedInChunk(page) {
  return page.route(SIGNED_IN_CHUNK_PATH, leavePending);
}

export function abortSignedInChunk(page) {
  return page.route(SIGNED_IN_CHUNK_PATH, route => route.abort());
}

export function goOffline(page) {
  return page.context().setOffline(true);
}

/** Returns a step that answers callableName with result. */
export function resolveCallable(callableName, result) {
  return page => page.route(`${FUNCTIONS_PATH}/${callableName}`, route => route.fulfill({json: {result}}));
}

/** Returns a step that answers callableName with the refusal details {errorCode, fieldErrors}. */
export function refuseCallable(callableName, details) {
  const json = {error: {status: 'INVALID_ARGUMENT', message: details.errorCode, details}};
  return page => page.route(`${FUNCTIONS_PATH}/${callableName}`, route => route.fulfill({status: 400, json}));
}
