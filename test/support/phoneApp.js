import {randomUUID} from 'node:crypto';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NavigationIndependentTree} from '@react-navigation/native';
import {render, waitFor} from '@testing-library/react-native';
import {deleteApp} from 'firebase/app';
import {Linking} from 'react-native';
import {createDevServices} from '../../dev/createDevServices';
import {signIn} from '../../js/account/authentication';
import {App} from '../../js/App';
import {pressButton} from './interactions';
import {TEST_PROJECT} from './testProject';

/** A device keeps its storage across restarts. Assign to modes to change how the fakes behave. */
function createDevice() {
  const appName = randomUUID();
  return {appName, storage: createAsyncStorage(appName), modes: {store: 'succeed', media: 'normal'}};
}

/**
 * Renders the whole phone app against the emulators, signed in as account if one is given, and opened by the deep link
 * cuspline://{path} if one is given. Returns {device, services, view}, where view has this app's queries.
 */
export async function launchApp({account, path, device = createDevice(), project = TEST_PROJECT} = {}) {
  const services = createDevServices({...device, project, getMode: fakeName => device.modes[fakeName]});
  if (account) {
    await signIn(services, account);
  }
  Linking.getInitialURL.mockResolvedValue(path ? `cuspline://${path}` : null);
  // React Navigation reports a conflict when two rendered apps handle links, unless each is independent.
  return {device, services, view: render(<App services={services} />, {wrapper: NavigationIndependentTree})};
}

/** Ends the app's process: everything is lost except the device's storage. */
export async function terminateApp({services, view}) {
  view.unmount();
  await deleteApp(services.firebase.app);
}

export async function restartApp(app, {path} = {}) {
  await terminateApp(app);
  return launchApp({device: app.device, path});
}

/** Launches the app of a lapsed account at path, and passes the Paywall. */
export async function launchReadOnlyApp(account, path) {
  await launchApp({account, path});
  await pressButton('Continue read-only');
}

/** Waits until the query cache on the app's device holds each of texts, so that they survive a restart. */
export function waitForPersistedTexts({device}, texts) {
  return waitFor(async () => {
    const cacheText = (await device.storage.getItem('query-cache')) ?? '';
    expect(texts.filter(text => !cacheText.includes(text))).toEqual([]);
  });
}
