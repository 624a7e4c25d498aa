import waitOn from 'wait-on';

const STARTUP_TIMEOUT_MS = 10 * 60 * 1000;

export function waitForUrls(addresses, expectedStatus) {
  return waitOn({
    resources: addresses.map(address => `http-get://${address}`),
    validateStatus: status => status === expectedStatus,
    proxy: false,
    simultaneous: 1,
    timeout: STARTUP_TIMEOUT_MS,
  });
}

/** A function answers only after every emulator has started and imported its data. */
export function waitForEmulators({projectId, host, emulators}) {
  return waitForUrls([`${host}:${emulators.functions.port}/${projectId}/us-central1/media`], 401);
}
