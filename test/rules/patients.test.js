import {deleteDoc, deleteField, serverTimestamp, setDoc} from 'firebase/firestore';
import {MAX_NAME_LENGTH, MIN_BIRTH_YEAR} from '../../functions/domain/limits';
import {DOCUMENTS} from './support/documents';
import {
  buildFieldRows,
  buildForbiddenRows,
  buildRequiredTextRows,
  buildSearchPrefixRows,
  buildTextRows,
  buildTimestampRows,
  omitField,
} from './support/fieldRows';
import {getOutcome} from './support/requests';
import {setUpRulesProject} from './support/rulesProject';

const PATH = 'patients/patient';
const PATIENT = DOCUMENTS[PATH];
const CURRENT_YEAR = new Date().getUTCFullYear();

const {getReference, seedDocuments} = setUpRulesProject('demo-rules-patients');

function savePatient(fields) {
  return getOutcome(setDoc(getReference('dentist', PATH), fields, {merge: true}));
}

describe.each([
  ['creating', null],
  ['updating', PATIENT],
])('%s a patient', (_operation, storedPatient) => {
  beforeEach(() => seedDocuments({[PATH]: storedPatient}));

  it.each([
    ...buildRequiredTextRows('fullName', MAX_NAME_LENGTH),
    ...buildFieldRows('birthYear', {
      allowed: [null, MIN_BIRTH_YEAR, CURRENT_YEAR],
      denied: [MIN_BIRTH_YEAR - 1, CURRENT_YEAR + 2, '1968'],
    }),
    ...buildTextRows('reference', MAX_NAME_LENGTH),
    ...buildFieldRows('reference', {allowed: [null]}),
    ...buildSearchPrefixRows(),
    ...['createdAt', 'lastActivityAt', 'deletedAt'].flatMap(buildTimestampRows),
    ...buildFieldRows('hasCases', {allowed: [false], denied: [true, null]}),
    ...buildForbiddenRows({practiceId: 'otherPractice', extra: 1}),
  ])('$title is $expected', async ({changes, expected}) => {
    expect(await savePatient({...PATIENT, ...changes})).toBe(expected);
  });
});

describe('a missing patient', () => {
  beforeEach(() => seedDocuments({[PATH]: null}));

  it.each(Object.keys(PATIENT))('cannot be created without %s', async field => {
    expect(await savePatient(omitField(PATIENT, field))).toBe('denied');
  });

  it.each([
    ['dentist', 'allowed'],
    ['labOwner', 'denied'],
  ])('a replayed delete by %s is %s', async (callerName, expected) => {
    expect(await getOutcome(deleteDoc(getReference(callerName, PATH)))).toBe(expected);
  });
});

describe('a patient with cases', () => {
  beforeEach(() => seedDocuments({[PATH]: {...PATIENT, hasCases: true}}));

  it('accepts a replay of the first save', async () => {
    expect(await savePatient(PATIENT)).toBe('allowed');
  });

  it('can be soft-deleted', async () => {
    expect(await savePatient({deletedAt: serverTimestamp()})).toBe('allowed');
  });

  it('cannot be deleted', async () => {
    expect(await getOutcome(deleteDoc(getReference('dentist', PATH)))).toBe('denied');
  });

  it.each([
    ['reset', false],
    ['removed', deleteField()],
  ])('cannot have hasCases %s', async (description, hasCases) => {
    expect(await savePatient({hasCases})).toBe('denied');
  });
});

it("denies moving another practice's patient into the caller's practice", async () => {
  await seedDocuments({[PATH]: {...PATIENT, practiceId: 'otherPractice'}});

  expect(await savePatient(PATIENT)).toBe('denied');
});
