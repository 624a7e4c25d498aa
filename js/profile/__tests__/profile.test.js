import {screen} from '@testing-library/react-native';
import {getBuildNumber, getUniqueId, getVersion} from 'react-native-device-info';
import {setDeviceSettings} from '../../../test/nativeModules/localize';
import {createDentist, createEmployee, createLabOwner} from '../../../test/support/accounts';
import {readDocument} from '../../../test/support/adminDocuments';
import {getClient} from '../../../test/support/clients';
import {enterText, pressButton, pressControl} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';

async function openProfile(account) {
  await launchApp({account, path: 'profile'});
  await screen.findByText('Preferences');
  return account;
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Preferences');
}

describe('the name', () => {
  it.each([
    ['a dentist', () => createDentist()],
    ['a lab owner without a subscription', () => createLabOwner({isSubscribed: false})],
    ['an employee', async () => createEmployee(await createLabOwner())],
  ])('is changed by %s', async (description, createAccount) => {
    const {userId, displayName} = await openProfile(await createAccount());
    await pressButton(new RegExp(displayName));
    await enterText('Your name', ' Noor Vega ');

    await saveForm();

    expect(await readDocument(`users/${userId}`)).toMatchObject({displayName: 'Noor Vega'});
  });

  it('cannot be blank', async () => {
    await launchApp({account: await createDentist(), path: 'profile/name'});
    await enterText('Your name', '  ');

    await pressButton('Save');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });
});

describe('the organization', () => {
  it('has its details changed by its owner', async () => {
    const {orgId} = await openProfile(await createLabOwner());
    await pressButton(/Northlight Lab/);
    await enterText('Lab name', 'Northlight Ceramics');
    await enterText('Address', '4 Mill Lane\nLeeds');
    await enterText('Phone', '+44 113 496 0000');
    await enterText('Licence number', 'CA-01234');

    await saveForm();

    expect(await readDocument(`organizations/${orgId}`)).toMatchObject({
      name: 'Northlight Ceramics',
      address: '4 Mill Lane\nLeeds',
      phone: '+44 113 496 0000',
      licenseNumber: 'CA-01234',
    });
  });

  it('takes a time zone that was found by its city', async () => {
    const {orgId} = await openProfile(await createDentist());
    await pressButton(/Harbour Dental/);
    await pressButton('Time zone, UTC');
    await enterText('Nearest large city', 'são paulo');
    await pressControl('radio', /Sao Paulo/);

    await saveForm();

    expect(await readDocument(`organizations/${orgId}`)).toMatchObject({timeZone: 'America/Sao_Paulo'});
  });

  it('is shown to an employee, who cannot edit it', async () => {
    await openProfile(await createEmployee(await createLabOwner()));

    expect(screen.getAllByText('Northlight Lab')).toHaveLength(2);
    expect(screen.queryByRole('button', {name: /Northlight Lab/})).not.toBeOnTheScreen();
  });
});

describe('the preferences', () => {
  it('set the tooth notation from its example', async () => {
    await openProfile(await createDentist());
    await pressButton(/Tooth notation/);

    await pressControl('radio', /Upper right first molar: UR6/);

    expect(await screen.findByRole('button', {name: /Palmer/})).toBeOnTheScreen();
  });

  it('change the language at once', async () => {
    await openProfile(await createDentist());
    await pressButton(/Language/);

    await pressControl('radio', /Français/);

    expect(await screen.findByText('Préférences')).toBeOnTheScreen();
  });

  it('return to the language of the device', async () => {
    setDeviceSettings({languageCode: 'es'});
    await openProfile(await createDentist({language: 'en'}));
    await pressButton(/Language/);

    await pressControl('radio', /Device language/);

    expect(await screen.findByText('Preferencias')).toBeOnTheScreen();
  });
});

describe('the plan', () => {
  it.each(['Monthly plan', 'Active', /^Valid until /])('shows %s', async expectedText => {
    await openProfile(await createDentist());

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is restored by its owner', async () => {
    await openProfile(await createDentist());

    await pressButton('Restore purchase');

    expect(await screen.findByText('Your plan has been restored.')).toBeOnTheScreen();
  });

  it('has no Restore for an employee', async () => {
    await openProfile(await createEmployee(await createLabOwner()));

    expect(screen.getByText('Your lab’s plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Restore purchase'})).not.toBeOnTheScreen();
  });
});

describe('changing the password', () => {
  async function submitPasswords(currentPassword, newPassword) {
    await pressButton('Change password');
    await enterText('Current password', currentPassword);
    await enterText('New password', newPassword);
    await pressButton('Save');
  }

  it('lets the new password sign in', async () => {
    const {userId, email, password} = await openProfile(await createDentist());

    await submitPasswords(password, 'second-password');

    await screen.findByText('Your password has been changed.');
    const {auth} = await getClient({email, password: 'second-password'});
    expect(auth.currentUser.uid).toBe(userId);
  });

  it('flags a wrong current password', async () => {
    await openProfile(await createDentist());

    await submitPasswords('wrong-password', 'second-password');

    expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  });
});

describe('diagnostics', () => {
  it('show the version and the device id', async () => {
    getVersion.mockReturnValueOnce('1.2.0');
    getBuildNumber.mockReturnValueOnce('34');
    getUniqueId.mockResolvedValueOnce('dd96dec43fb81c97');

    await openProfile(await createDentist());

    expect(await screen.findByText('Version 1.2.0 (34) Device dd96dec43fb81c97')).toBeOnTheScreen();
  });
});
