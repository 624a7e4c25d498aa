import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {createLabOwner} from '../../../test/support/accounts';
import {enterText, pressButton, pressControl} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';
import {findSelectedTab} from '../../../test/support/session';

const listeners = new Set();

/** Calls the listeners newest first, as Android does. It resolves to false when Android would leave the app. */
function pressBackButton() {
  return act(async () => [...listeners].reverse().some(listener => listener()));
}

let account;

beforeEach(async () => {
  account = await createLabOwner();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
});

it('returns to the previous tab', async () => {
  await launchApp({account});
  await pressControl('tab', 'Catalogue');
  await pressControl('tab', 'Employees');

  await pressBackButton();

  expect(await findSelectedTab('Catalogue')).toBeOnTheScreen();
});

it('closes a pushed screen before it leaves its tab', async () => {
  await launchApp({account});
  await pressControl('tab', 'Catalogue');
  await pressButton('New item');

  await pressBackButton();

  expect(await findSelectedTab('Catalogue')).toBeOnTheScreen();
});

it('goes from a linked screen to its parent tab', async () => {
  await launchApp({account, path: 'profile/name'});
  await screen.findByLabelText('Your name');

  await pressBackButton();

  expect(await findSelectedTab('Profile')).toBeOnTheScreen();
});

it('asks before it discards typed input', async () => {
  await launchApp({account, path: 'catalogue/new'});
  await enterText('Name', 'Night guard');

  await pressBackButton();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves the app once it is back on the first tab', async () => {
  await launchApp({account});
  await pressControl('tab', 'Catalogue');
  await pressBackButton();

  const isHandled = await pressBackButton();

  expect(isHandled).toBe(false);
});
