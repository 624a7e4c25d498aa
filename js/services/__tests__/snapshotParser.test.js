import {waitFor} from '@testing-library/react-native';
import {onSnapshot} from 'firebase/firestore';
import {createDentist} from '../../../test/support/accounts';
import {deleteDocument, writeDocument} from '../../../test/support/adminDocuments';
import {getClient} from '../../../test/support/clients';
import {buildReference} from '../queries/buildReference';
import {createQuerySnapshotParser} from '../queries/snapshotParser';

let collectionPath;
let documents;
let unsubscribe;

const getNames = () => documents.map(({name}) => name);
const writeName = (id, name) => writeDocument(`${collectionPath}/${id}`, {name});

beforeEach(async () => {
  const dentist = await createDentist();
  const {firestore} = await getClient(dentist);
  collectionPath = `users/${dentist.userId}/templates`;
  await Promise.all([writeName('first', 'Bridge'), writeName('second', 'Crown'), writeName('third', 'Veneer')]);
  const reference = buildReference(firestore, {collectionPath, orderBy: [['name', 'asc']], limit: 2});
  const parseQuerySnapshot = createQuerySnapshotParser();
  documents = [];
  unsubscribe = onSnapshot(reference, snapshot => (documents = parseQuerySnapshot(snapshot)));
  await waitFor(() => expect(getNames()).toEqual(['Bridge', 'Crown']));
});

afterEach(() => unsubscribe());

it.each([
  ['an insertion', () => writeName('fourth', 'Abutment'), ['Abutment', 'Bridge']],
  ['a change of order', () => writeName('first', 'Denture'), ['Crown', 'Denture']],
  ['a deletion', () => deleteDocument(`${collectionPath}/first`), ['Crown', 'Veneer']],
])('follows %s', async (description, applyChange, expectedNames) => {
  await applyChange();

  await waitFor(() => expect(getNames()).toEqual(expectedNames));
});

it('does not parse an unchanged document again', async () => {
  const [unchangedDocument] = documents;

  await writeName('second', 'Denture');
  await waitFor(() => expect(getNames()).toContain('Denture'));

  expect(documents[0]).toBe(unchangedDocument);
});
