import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {createDentist, createLabOwner, disableLogin, generateCredentials} from '../../../test/support/accounts';
import {callAs} from '../../../test/support/clients';
import {enterText, pressButton, pressControl} from '../../../test/support/interactions';
import {launchApp, restartApp, waitForPersistedTexts} from '../../../test/support/phoneApp';
import {failNextRequest} from '../../../test/support/requestFailures';
import {enterCredentials, findSelectedTab, submitSignIn} from '../../../test/support/session';
import {TEST_PROJECT} from '../../../test/support/testProject';

async function fetchSentEmails() {
  const {host, emulators, projectId} = TEST_PROJECT;
  const response = await fetch(`http://${host}:${emulators.auth.port}/emulator/v1/projects/${projectId}/oobCodes`);
  return (await response.json()).oobCodes;
}

async function requestResetLink(email) {
  await launchApp();
  await enterText('E-mail', email);
  await pressButton('Forgot password?');
  await pressButton('Send link');
}

describe('signing in', () => {
  it('accepts an e-mail with capitals and spaces, on the return key', async () => {
    const {email, password} = await createDentist();
    await launchApp();
    await enterCredentials({email: ` ${email.toUpperCase()} `, password});

    await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');

    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });

  it.each([{password: 'wrong-password'}, {email: 'unknown@test.example'}])('refuses %j inline', async overrides => {
    const dentist = await createDentist();
    await launchApp();

    await submitSignIn({...dentist, ...overrides});

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  });

  it('says that an account is disabled', async () => {
    const dentist = await createDentist();
    await disableLogin(dentist);
    await launchApp();

    await submitSignIn(dentist);

    expect(await screen.findByText('This account has been disabled.')).toBeOnTheScreen();
  });

  it('succeeds by Retry after the server was unreachable', async () => {
    const dentist = await createDentist();
    await launchApp();
    failNextRequest('signInWithPassword');
    await submitSignIn(dentist);
    await screen.findByText('Cuspline could not be reached.');

    await pressButton('Retry');

    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });

  it('hides the password until Show password is pressed', async () => {
    await launchApp();
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('a password reset', () => {
  it('e-mails a link to the address typed on Sign in', async () => {
    const {email} = await createDentist();

    await requestResetLink(email);

    await screen.findByText('Check your inbox');
    expect(await fetchSentEmails()).toContainEqual(expect.objectContaining({email, requestType: 'PASSWORD_RESET'}));
  });

  it('does not disclose that an address has no account', async () => {
    await requestResetLink(generateCredentials().email);

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  });
});

describe('a link', () => {
  it('that launched the app opens after sign-in', async () => {
    const labOwner = await createLabOwner();
    await launchApp({path: 'catalogue'});

    await submitSignIn(labOwner);

    expect(await findSelectedTab('Catalogue')).toBeOnTheScreen();
  });

  it('that arrives while Sign in is showing opens after sign-in', async () => {
    const labOwner = await createLabOwner();
    await launchApp();
    await screen.findByLabelText('E-mail');
    Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({url: 'cuspline://catalogue'}));

    await submitSignIn(labOwner);

    expect(await findSelectedTab('Catalogue')).toBeOnTheScreen();
  });

  it('is not opened again after signing out', async () => {
    const labOwner = await createLabOwner();
    await launchApp({account: labOwner, path: 'catalogue'});
    await pressControl('tab', 'Profile');
    await pressButton('Sign out');

    await submitSignIn(labOwner);

    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });
});

describe('the session', () => {
  async function launchWithStoredCache() {
    const app = await launchApp({account: await createDentist(), path: 'profile'});
    await waitForPersistedTexts(app, ['cuspline.monthly']);
    return app;
  }

  it('survives a restart', async () => {
    const app = await launchWithStoredCache();

    await restartApp(app);

    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });

  it('survives a restart offline', async () => {
    const app = await launchWithStoredCache();
    setIsConnected(false);
    failNextRequest('accounts:lookup');

    const {services} = await restartApp(app);

    await services.firebase.auth.authStateReady();
    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });

  it('leaves no cached data after signing out', async () => {
    const {device} = await launchWithStoredCache();

    await pressButton('Sign out');

    await screen.findByLabelText('E-mail');
    await waitFor(async () => expect(String(await device.storage.getItem('query-cache'))).not.toContain('Harbour'));
  });

  it('ends when the account is deleted on another device', async () => {
    const dentist = await createDentist();
    await launchApp({account: dentist});
    await findSelectedTab('Home');

    await callAs(dentist, 'deleteAccount', {});

    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  });
});
