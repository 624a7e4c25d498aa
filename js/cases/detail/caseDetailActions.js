import {callFunction} from '../../services/callFunction';

export function declineCase({firebase}, request) {
  return callFunction(firebase, 'declineCase', request);
}

export function amendCase({firebase}, request) {
  return callFunction(firebase, 'amendCase', request);
}

export function acknowledgeAmendment({firebase}, request) {
  return callFunction(firebase, 'acknowledgeAmendment', request);
}
