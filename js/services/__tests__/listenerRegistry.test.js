import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {FirebaseError} from 'firebase/app';
import {onSnapshot} from 'firebase/firestore';
import {createDentist} from '../../../test/support/accounts';
import {updateDocument} from '../../../test/support/adminDocuments';
import {getClient} from '../../../test/support/clients';
import {createListenerRegistry} from '../queries/listenerRegistry';
import {buildLiveQueryOptions} from '../queries/liveQueryOptions';

// The emulator cannot fail a listener on request, so the real onSnapshot is recorded to reach its error callback.
jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return {...firestore, onSnapshot: jest.fn()};
});

let observer;
let userPath;

beforeEach(async () => {
  onSnapshot.mockImplementation(jest.requireActual('firebase/firestore').onSnapshot);
  const dentist = await createDentist();
  const queryClient = new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});
  createListenerRegistry(queryClient, await getClient(dentist));
  userPath = `users/${dentist.userId}`;
  observer = new QueryObserver(queryClient, buildLiveQueryOptions({documentPath: userPath}));
  observer.subscribe(() => {});
  await waitFor(() => expect(observer.getCurrentResult().data).toBeDefined());
});

afterEach(() => observer.destroy());

function failListener(code) {
  const unsubscribe = onSnapshot.mock.results.at(-1).value;
  const handleError = onSnapshot.mock.lastCall.at(-1);
  unsubscribe();
  handleError(new FirebaseError(code, `The listener failed with code ${code}`));
}

it.each([
  ['resource-exhausted', 'dentist'],
  ['permission-denied', undefined],
])('after the error %s, the cached role is %s', (code, expectedRole) => {
  failListener(code);

  expect(observer.getCurrentResult().data?.role).toBe(expectedRole);
});

it('restarts a listener after a transient error', async () => {
  failListener('resource-exhausted');

  await updateDocument(userPath, {displayName: 'Dr Lena Fischer'});

  await waitFor(() => expect(observer.getCurrentResult().data.displayName).toBe('Dr Lena Fischer'));
});
