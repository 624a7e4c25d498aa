import {callFunction} from '../services/callFunction';

export function transitionCase({firebase}, request) {
  return callFunction(firebase, 'transitionCase', request);
}

export function assignCase({firebase}, request) {
  return callFunction(firebase, 'assignCase', request);
}
