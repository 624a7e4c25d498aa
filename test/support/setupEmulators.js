import {deleteApp, getApps} from 'firebase/app';

jest.mock('@grpc/grpc-js', () => require('./grpcTransport'));

// Node's fetch pool outlives each test file. Synchronous Babel transforms block the event loop beyond the
// emulators' 5 s keep-alive timeout, so a reused socket fails with auth/network-request-failed.
const nodeFetch = global.fetch;
global.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return nodeFetch(url, {...options, headers});
};

// The Firestore emulator can fail to deliver a write that commits while a listener is starting.
if (process.env.CI) {
  jest.retryTimes(1, {logErrorsBeforeRetry: true});
}

afterAll(() => Promise.all(getApps().map(deleteApp)));
