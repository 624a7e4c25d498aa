import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {persistQueryClientSave} from '@tanstack/react-query-persist-client';
import {createSignedOutClient} from '../../../test/support/clients';
import {createQueryScope} from '../queries/queryScope';

const PERSISTED_KEY = [{collectionPath: 'cases', isPersisted: true}];
const UNPERSISTED_KEY = [{collectionPath: 'cases/first/lines'}];

let scope;
let storage;

function saveQueryData(queryKey, data) {
  scope.queryClient.setQueryData(queryKey, data);
  return persistQueryClientSave({queryClient: scope.queryClient, ...scope.persistOptions});
}

beforeEach(async () => {
  storage = createAsyncStorage('queryScope');
  scope = createQueryScope({firebase: createSignedOutClient(), storage}, 'scopeId');
  scope.mount();
  await saveQueryData(PERSISTED_KEY, [{id: 'first', status: 'sent'}]);
});

it('stores a change to a persisted query', async () => {
  await saveQueryData(PERSISTED_KEY, [{id: 'first', status: 'accepted'}]);

  expect(await storage.getItem('query-cache')).toContain('accepted');
});

it('does not write the cache again when only another query changes', async () => {
  const setItem = jest.spyOn(storage, 'setItem').mockClear();

  await saveQueryData(UNPERSISTED_KEY, [{id: 'line'}]);

  expect(setItem).not.toHaveBeenCalled();
});

it('repeats a failed write after the next event', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full'));
  await saveQueryData(PERSISTED_KEY, [{id: 'first', status: 'accepted'}]);

  await saveQueryData(UNPERSISTED_KEY, [{id: 'line'}]);

  expect(await storage.getItem('query-cache')).toContain('accepted');
});
