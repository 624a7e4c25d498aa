import {deleteField, getDocFromServer, updateDoc} from 'firebase/firestore';
import {MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH} from '../../functions/domain/limits';
import {TOOTH_NOTATIONS} from '../../functions/domain/teeth';
import {buildSubscription, DOCUMENTS} from './support/documents';
import {
  buildEnumRows,
  buildFieldRows,
  buildForbiddenRows,
  buildRequiredTextRows,
  buildTextRows,
  buildTimestampRows,
} from './support/fieldRows';
import {getOutcome} from './support/requests';
import {setUpRulesProject} from './support/rulesProject';

const {getReference, seedDocuments} = setUpRulesProject('demo-rules-accounts');

function updateAsDentist(path, changes) {
  return getOutcome(updateDoc(getReference('dentist', path), changes));
}

beforeEach(() => seedDocuments(DOCUMENTS));

describe('users', () => {
  it.each([
    ...buildRequiredTextRows('displayName', MAX_NAME_LENGTH),
    ...buildEnumRows('toothNotation', [null, ...TOOTH_NOTATIONS]),
    ...buildEnumRows('language', [null, 'en', 'fr', 'es']),
    ...buildForbiddenRows({
      role: 'technician',
      orgId: 'lab',
      email: 'new@test.example',
      createdAt: new Date(0),
      language: deleteField(),
      extra: 1,
    }),
  ])('$title is $expected', async ({changes, expected}) => {
    expect(await updateAsDentist('users/dentist', changes)).toBe(expected);
  });

  it('lets a user without claims read their own missing document', async () => {
    await seedDocuments({'users/dentist': null});

    const snapshot = await getDocFromServer(getReference('noClaims', 'users/dentist'));

    expect(snapshot.exists()).toBe(false);
  });

  it.each(['dentist', 'labOwner', 'assignedEmployee'])('denies a case to the token of a deleted %s', async userId => {
    await seedDocuments({[`users/${userId}`]: null});

    const outcome = await getOutcome(getDocFromServer(getReference(userId, 'cases/sent')));

    expect(outcome).toBe('denied');
  });
});

describe('organizations', () => {
  it.each([
    ...buildRequiredTextRows('name', MAX_NAME_LENGTH),
    ...buildTextRows('address', MAX_ADDRESS_LENGTH),
    ...buildTextRows('phone', MAX_NAME_LENGTH),
    ...buildTextRows('licenseNumber', MAX_NAME_LENGTH),
    ...buildFieldRows('timeZone', {
      allowed: ['Europe/Paris', 'America/Argentina/Buenos_Aires', 'America/Port-au-Prince', 'Etc/GMT+5'],
      denied: ['', 'Pacific Time', 'a'.repeat(33), null],
    }),
    ...buildForbiddenRows({
      connectCode: 'ABCD2345',
      kind: 'lab',
      ownerId: 'otherDentist',
      currency: 'EUR',
      createdAt: new Date(0),
      deletedAt: new Date(0),
      extra: 1,
    }),
  ])('$title is $expected', async ({changes, expected}) => {
    expect(await updateAsDentist('organizations/practice', changes)).toBe(expected);
  });
});

describe('notifications', () => {
  it.each([...buildTimestampRows('readAt'), ...buildForbiddenRows({type: 'completed', extra: 1})])(
    '$title is $expected',
    async ({changes, expected}) => {
      const outcome = await updateAsDentist('users/dentist/notifications/notification', {
        readAt: new Date(),
        ...changes,
      });

      expect(outcome).toBe(expected);
    },
  );
});

describe('subscriptions', () => {
  it.each([
    ['allowed', 'is active without an expiry', {expiresAt: null}],
    ['denied', 'is inactive without an expiry', {active: false, expiresAt: null}],
    ['denied', 'is inactive before its expiry', {active: false}],
    ['denied', 'is active after its expiry', {expiresAt: new Date(0)}],
  ])('a write is %s when the subscription %s', async (expected, description, overrides) => {
    await seedDocuments({'subscriptions/dentist': buildSubscription('dentist', overrides)});

    const outcome = await updateAsDentist('patients/patient', {fullName: 'Maria Costa'});

    expect(outcome).toBe(expected);
  });
});

describe('a second link to the same organization', () => {
  it.each([
    ['otherDentist', 'cases/sent'],
    ['otherDentist', 'casePrices/sent'],
    ['otherDentist', 'organizations/practice'],
    ['otherLabOwner', 'cases/sent'],
    ['otherLabOwner', 'casePrices/sent'],
    ['otherLabOwner', 'serviceItems/crown'],
  ])('does not let %s read %s', async (callerName, path) => {
    await seedDocuments({
      'labLinks/otherPractice_lab': {practiceId: 'otherPractice', labId: 'lab'},
      'labLinks/practice_otherLab': {practiceId: 'practice', labId: 'otherLab'},
    });

    const outcome = await getOutcome(getDocFromServer(getReference(callerName, path)));

    expect(outcome).toBe('denied');
  });
});
