import {screen} from '@testing-library/react-native';
import {setDeviceSettings} from '../../../test/nativeModules/localize';
import {createDentist, createLogin, generateCredentials} from '../../../test/support/accounts';
import {readCollection, readDocument} from '../../../test/support/adminDocuments';
import {getClient} from '../../../test/support/clients';
import {enterText, pressButton, pressControl} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';
import {failNextRequest} from '../../../test/support/requestFailures';
import {enterCredentials, submitSignIn} from '../../../test/support/session';

async function enterPractice() {
  await enterText('Your name', ' Dr Noor Vega ');
  await enterText('Practice name', 'Vega Dental');
}

async function fillRegistration(credentials) {
  await launchApp();
  await pressButton('Create an account');
  await enterPractice();
  await enterCredentials(credentials);
}

async function submitUnreachableRegistration(credentials, failureOptions) {
  await fillRegistration(credentials);
  failNextRequest('registerAccount', failureOptions);
  await pressButton('Create account');
  await screen.findByText('Cuspline could not be reached.');
}

async function waitForAccount({email}) {
  await screen.findByText('Choose your plan');
  const [user] = await readCollection('users', ['email', '==', email]);
  return {user, organization: await readDocument(`organizations/${user.orgId}`)};
}

describe('registering', () => {
  it('creates a practice with the currency and time zone of the device', async () => {
    const credentials = generateCredentials();
    setDeviceSettings({currency: 'JPY', timeZone: 'Asia/Tokyo'});
    await fillRegistration(credentials);

    await pressButton('Create account');

    expect(await waitForAccount(credentials)).toMatchObject({
      user: {role: 'dentist', displayName: 'Dr Noor Vega'},
      organization: {kind: 'practice', name: 'Vega Dental', currency: 'JPY', timeZone: 'Asia/Tokyo'},
    });
  });

  it('creates a lab with a currency that was found by its name', async () => {
    const credentials = generateCredentials();
    await fillRegistration(credentials);
    await pressControl('radio', 'Technician');
    await pressButton('Currency, USD · US dollar');
    await enterText('Currency name or code', 'swiss');
    await pressControl('radio', /CHF/);

    await pressButton('Create account');

    expect(await waitForAccount(credentials)).toMatchObject({
      user: {role: 'technician'},
      organization: {kind: 'lab', currency: 'CHF'},
    });
  });

  it.each([
    [{password: 'short'}, 'Use at least 8 characters.'],
    [{email: 'noor@vega'}, 'Enter an e-mail address like name@example.com.'],
  ])('flags %j', async (overrides, expectedMessage) => {
    await fillRegistration({...generateCredentials(), ...overrides});

    await pressButton('Create account');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ['its', {}],
    ['another', {password: 'another-password'}],
  ])('refuses the e-mail of an existing account with %s password', async (description, overrides) => {
    await fillRegistration({...(await createDentist()), ...overrides});

    await pressButton('Create account');

    expect(await screen.findByText('An account with this e-mail already exists.')).toBeOnTheScreen();
  });

  it('asks before Back discards the input', async () => {
    await fillRegistration(generateCredentials());

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Practice name')).toHaveDisplayValue('Vega Dental');
  });
});

describe('a registration that fails after creating the login', () => {
  it('keeps the input', async () => {
    await submitUnreachableRegistration(generateCredentials());

    expect(screen.getByLabelText('Practice name')).toHaveDisplayValue('Vega Dental');
  });

  it.each([false, true])('creates one practice by Retry when isDelivered was %s', async isDelivered => {
    const credentials = generateCredentials();
    await submitUnreachableRegistration(credentials, {isDelivered});

    await pressButton('Retry');

    const {user} = await waitForAccount(credentials);
    expect(await readCollection('organizations', ['ownerId', '==', user.id])).toHaveLength(1);
  });

  it('uses a password that was changed before the second attempt', async () => {
    const {email, password} = generateCredentials();
    await submitUnreachableRegistration({email, password});
    await enterText('Password', 'second-password');

    await pressButton('Create account');

    const {user} = await waitForAccount({email});
    const {auth} = await getClient({email, password: 'second-password'});
    expect(auth.currentUser.uid).toBe(user.id);
  });

  it('resumes at the next sign-in', async () => {
    const login = await createLogin();
    await launchApp();
    await submitSignIn(login);
    await pressButton('Finish registering');
    await enterPractice();

    await pressButton('Create account');

    expect(await waitForAccount(login)).toMatchObject({organization: {ownerId: login.userId}});
  });

  it('resumes when the form is filled in again with the same credentials', async () => {
    const login = await createLogin();
    await fillRegistration(login);

    await pressButton('Create account');

    expect(await waitForAccount(login)).toMatchObject({organization: {ownerId: login.userId}});
  });
});
