import {signOut} from 'firebase/auth';
import {createLabOwner} from '../../../test/support/accounts';
import {pressButton} from '../../../test/support/interactions';
import {launchApp, restartApp} from '../../../test/support/phoneApp';
import {findSelectedTab, submitSignIn} from '../../../test/support/session';

let account;
let app;

beforeEach(async () => {
  account = await createLabOwner();
  app = await launchApp({account, path: 'profile'});
  await findSelectedTab('Profile');
});

it('keeps a link through sign-in when the stored session has ended', async () => {
  app.view.unmount();
  await signOut(app.services.firebase.auth);
  await restartApp(app, {path: 'catalogue'});

  await submitSignIn(account);

  expect(await findSelectedTab('Catalogue')).toBeOnTheScreen();
});

it('discards the link when the user signs out', async () => {
  await pressButton('Sign out');

  await submitSignIn(account);

  expect(await findSelectedTab('Home')).toBeOnTheScreen();
});
