import {screen, waitFor} from '@testing-library/react-native';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {createDentist, lapseSubscription} from '../../../test/support/accounts';
import {readCollection} from '../../../test/support/adminDocuments';
import {createPatient} from '../../../test/support/fixtures';
import {enterText, pressButton} from '../../../test/support/interactions';
import {scrollToRow} from '../../../test/support/lists';
import {launchApp, restartApp, waitForPersistedTexts} from '../../../test/support/phoneApp';
import {getRecentPatientsQuery} from '../patientQueries';

const PAGE_SIZE = getRecentPatientsQuery('practiceId').limit;
const OLDEST_ACTIVITY = {lastActivityAt: new Date(0)};

let dentist;

beforeEach(async () => {
  dentist = await createDentist();
});

function openPatients() {
  return launchApp({account: dentist, path: 'patients'});
}

function createPageOfPatients(fullName) {
  return Promise.all(Array.from({length: PAGE_SIZE}, () => createPatient(dentist, {fullName})));
}

function readPatients() {
  return readCollection('patients', ['practiceId', '==', dentist.orgId]);
}

async function startFirstPatient(fullName) {
  await openPatients();
  await screen.findByText('No patients yet');
  await pressButton('New patient');
  await enterText('Full name', fullName);
}

describe('the patient list', () => {
  it('hides a soft-deleted patient', async () => {
    await createPatient(dentist, {deletedAt: new Date()});

    await openPatients();

    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
  });

  it('loads the next page at its end', async () => {
    await createPageOfPatients('Ana Ruiz');
    await createPatient(dentist, {fullName: 'José Muñoz', ...OLDEST_ACTIVITY});
    await openPatients();
    await screen.findAllByText('Ana Ruiz');

    await scrollToRow(PAGE_SIZE - 1);

    expect(await screen.findByText('José Muñoz')).toBeOnTheScreen();
  });

  it('disables New patient once the subscription lapses', async () => {
    await openPatients();
    await screen.findByText('No patients yet');

    await lapseSubscription(dentist);

    expect(await screen.findByRole('button', {name: 'New patient', disabled: true})).toBeOnTheScreen();
  });
});

describe('patient search', () => {
  it.each(['munoz JO', 'p-1042'])('finds a patient beyond the first page by %j', async searchText => {
    await createPageOfPatients('Ana Ruiz');
    await createPatient(dentist, {fullName: 'José Muñoz', reference: 'P-1042', ...OLDEST_ACTIVITY});
    await openPatients();

    await enterText('Name or reference', searchText);

    expect(await screen.findByText('José Muñoz')).toBeOnTheScreen();
    expect(screen.queryByText('Ana Ruiz')).not.toBeOnTheScreen();
  });

  it('offers the next page when the first has no match for every word', async () => {
    await createPageOfPatients('Ana Santos');
    await createPatient(dentist, {fullName: 'Rui Santos', ...OLDEST_ACTIVITY});
    await openPatients();
    await enterText('Name or reference', 'rui santos');

    await pressButton('Search more patients');

    expect(await screen.findByText('Rui Santos')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await createPatient(dentist);
    await openPatients();

    await enterText('Name or reference', 'maria novak');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  it('filters the cached patients after an offline restart', async () => {
    await createPatient(dentist, {fullName: 'Maria Santos'});
    await createPatient(dentist, {fullName: 'Liam Novak'});
    const app = await openPatients();
    await waitForPersistedTexts(app, ['Liam Novak']);
    setIsConnected(false);
    await restartApp(app, {path: 'patients'});

    await enterText('Name or reference', 'nov');

    expect(await screen.findByText('Liam Novak')).toBeOnTheScreen();
    expect(screen.queryByText('Maria Santos')).not.toBeOnTheScreen();
  });
});

describe('a new patient', () => {
  it('is stored with the typed fields', async () => {
    await startFirstPatient('Liam Novak');
    await enterText('Birth year', '1990');
    await enterText('Reference', 'P-7');

    await pressButton('Save patient');

    await waitFor(async () =>
      expect(await readPatients()).toMatchObject([{fullName: 'Liam Novak', birthYear: 1990, reference: 'P-7'}]),
    );
  });

  it('is listed with a clock while it is queued', async () => {
    await startFirstPatient('Liam Novak');
    setIsConnected(false);

    await pressButton('Save patient');

    expect(await screen.findByRole('button', {name: /Liam Novak/})).toContainElement(
      screen.getByLabelText('Waiting to be saved'),
    );
  });

  it('flags a two-digit birth year', async () => {
    await startFirstPatient('Liam Novak');
    await enterText('Birth year', '90');

    await pressButton('Save patient');

    expect(await screen.findByText(/^Enter a whole number from 1900 to/)).toBeOnTheScreen();
  });

  it('starts with the search text that matched nobody', async () => {
    await createPatient(dentist);
    await openPatients();
    await enterText('Name or reference', 'Liam Novak');

    await pressButton('New patient');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Liam Novak');
  });

  it('can be saved after a warning about a likely duplicate beyond the first page', async () => {
    await createPageOfPatients('Ana Ruiz');
    await createPatient(dentist, {fullName: 'José Muñoz', ...OLDEST_ACTIVITY});
    await openPatients();
    await pressButton('New patient');
    await enterText('Full name', 'Jose Munoz');
    await screen.findByText('You may already have this patient');

    await pressButton('Save patient');

    await waitFor(async () => expect(await readPatients()).toHaveLength(PAGE_SIZE + 2));
  });

  it('can be replaced by its likely duplicate', async () => {
    await createPatient(dentist, {reference: 'P-1042'});
    await openPatients();
    await pressButton('New patient');
    await enterText('Reference', 'P-1042');

    await pressButton('Select');

    expect(await screen.findByRole('heading', {name: 'Maria Santos'})).toBeOnTheScreen();
  });

  it('keeps its typed text when closing is cancelled', async () => {
    await startFirstPatient('Liam Novak');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Liam Novak');
  });

  it('is discarded after a confirmation', async () => {
    await startFirstPatient('Liam Novak');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Full name')).not.toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });
});
