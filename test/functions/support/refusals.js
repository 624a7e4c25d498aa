export function buildRefusal(errorCode) {
  return {details: {errorCode}};
}

export function buildInputRefusal(fieldErrors) {
  return {details: {errorCode: 'invalid-input', fieldErrors}};
}

/** Resolves to the errorCode with which request is refused, or to 'ok'. */
export function getOutcome(request) {
  return request.then(
    () => 'ok',
    error => error.details?.errorCode ?? error.code,
  );
}
