import {screen, waitFor} from '@testing-library/react-native';
import {CachesDirectoryPath, readdir} from 'react-native-fs';
import {createLocalFiles} from '../../../src/components/LocalFiles';
import {shareFile} from '../../../src/components/Share';
import {createDentist, createEmployee, createLabOwner, lapseSubscription} from '../../../test/support/accounts';
import {readDocument} from '../../../test/support/adminDocuments';
import {createCase, createCases} from '../../../test/support/cases';
import {createScenario} from '../../../test/support/fixtures';
import {enterText, pressButton} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';
import {failNextRequest} from '../../../test/support/requestFailures';
import {submitSignIn} from '../../../test/support/session';
import {createOutbox} from '../../outbox/createOutbox';
import {getOutboxStorageKey} from '../../outbox/state/outboxStore';

/** Opens Profile with one queued patient, which stays unsent because the subscription has lapsed. */
async function launchWithUnsentWork() {
  const dentist = await createDentist();
  await lapseSubscription(dentist);
  const {services} = await launchApp({path: 'profile'});
  const user = await readDocument(`users/${dentist.userId}`);
  const outbox = createOutbox({services, user, localFiles: createLocalFiles(user.id)});
  await outbox.load();
  await outbox.operations.savePatient({id: user.id, fullName: 'Liam Novak', birthYear: null, reference: null});
  await submitSignIn(dentist);
  await screen.findByText('Preferences');
  return {dentist, readOutbox: () => services.storage.getItem(getOutboxStorageKey(user.id))};
}

async function submitDeletion(password) {
  await pressButton('Continue to delete');
  await enterText('Password', password);
  await pressButton('Delete for good');
}

it('deletes shared files from the device on signing out', async () => {
  await launchApp({account: await createLabOwner(), path: 'profile'});
  await screen.findByText('Preferences');
  await shareFile({fileName: 'Revenue.csv', mimeType: 'text/csv', content: 'Maria Santos'});

  await pressButton('Sign out');

  await waitFor(async () => expect(await readdir(CachesDirectoryPath)).toEqual([]));
});

describe('signing out with unsent work', () => {
  it('warns first', async () => {
    await launchWithUnsentWork();

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 item has not been sent/)).toBeOnTheScreen();
  });

  it('keeps the work on the device', async () => {
    const {readOutbox} = await launchWithUnsentWork();
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    await screen.findByRole('button', {name: 'Sign in'});
    expect(await readOutbox()).toContain('Liam Novak');
  });
});

describe('deleting the account', () => {
  it('lists the open cases first', async () => {
    const scenario = await createScenario();
    await createCase(scenario, {caseNumber: 1042});
    await createCase(scenario, {status: 'completed'});

    await launchApp({account: scenario.dentist, path: 'profile/delete'});

    await screen.findByText('1 case is still open');
    expect(screen.getByText('#1042 · Northlight Lab')).toBeOnTheScreen();
  });

  it('lists further open cases on request', async () => {
    const scenario = await createScenario();
    await createCases(scenario, 5);
    await launchApp({account: scenario.labOwner, path: 'profile/delete'});

    await pressButton('Show more');

    expect(screen.getAllByText(/· Harbour Dental$/)).toHaveLength(5);
  });

  it('says that store billing must be cancelled in the store', async () => {
    await launchApp({account: await createDentist(), path: 'profile/delete'});

    expect(await screen.findByText('Cancel your plan in the store')).toBeOnTheScreen();
  });

  it('deletes nothing with a wrong password', async () => {
    const dentist = await createDentist();
    await launchApp({account: dentist, path: 'profile/delete'});

    await submitDeletion('wrong-password');

    await screen.findByText('Wrong password.');
    expect(await readDocument(`users/${dentist.userId}`)).toMatchObject({orgId: dentist.orgId});
  });

  it.each([
    ['a dentist without a subscription', () => createDentist({isSubscribed: false})],
    ['a lab owner', () => createLabOwner()],
    ['an employee', async () => createEmployee(await createLabOwner())],
  ])('deletes %s and returns to Sign in', async (description, createAccount) => {
    const account = await createAccount();
    await launchApp({account, path: 'profile/delete'});

    await submitDeletion(account.password);

    await screen.findByText('Your account has been deleted.');
    await screen.findByRole('button', {name: 'Sign in'});
    expect(await readDocument(`users/${account.userId}`)).toBeNull();
  });

  it('clears the unsent work from the device', async () => {
    const {dentist, readOutbox} = await launchWithUnsentWork();
    await pressButton('Delete account');

    await submitDeletion(dentist.password);

    await waitFor(async () => expect(await readOutbox()).toBeNull());
  });

  it('keeps the unsent work when the request fails', async () => {
    const {dentist, readOutbox} = await launchWithUnsentWork();
    await pressButton('Delete account');
    failNextRequest('deleteAccount');

    await submitDeletion(dentist.password);

    await screen.findByText('Cuspline could not be reached.');
    expect(await readOutbox()).toContain('Liam Novak');
  });

  it('completes when only the response is lost', async () => {
    const dentist = await createDentist();
    await launchApp({account: dentist, path: 'profile/delete'});
    failNextRequest('deleteAccount', {isDelivered: true});

    await submitDeletion(dentist.password);

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });
});
