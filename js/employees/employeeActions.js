import {callFunction} from '../services/callFunction';

export function createInviteCode({firebase}, request) {
  return callFunction(firebase, 'createInviteCode', request);
}

export function revokeInviteCode({firebase}, code) {
  return callFunction(firebase, 'revokeInviteCode', {code});
}

export function removeEmployee({firebase}, employeeId) {
  return callFunction(firebase, 'removeEmployee', {employeeId});
}
