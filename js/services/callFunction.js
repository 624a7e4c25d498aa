import {httpsCallable} from 'firebase/functions';
import {settleRequest} from './settleRequest';

export async function callFunction({functions}, callableName, input) {
  const {data} = await settleRequest(httpsCallable(functions, callableName)(input));
  return data;
}
