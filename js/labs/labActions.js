import {callFunction} from '../services/callFunction';

export function redeemConnectCode({firebase}, {code}) {
  return callFunction(firebase, 'redeemConnectCode', {code});
}
