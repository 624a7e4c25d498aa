import {act, screen, waitFor} from '@testing-library/react-native';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {createDentist} from '../../../test/support/accounts';
import {readCollection} from '../../../test/support/adminDocuments';
import {enterText, pressButton, pressControl} from '../../../test/support/interactions';
import {waitForPersistedTexts, launchApp} from '../../../test/support/phoneApp';
import {findSelectedTab} from '../../../test/support/session';
import {setWindowSize, TABLET_LANDSCAPE, TABLET_PORTRAIT} from '../../../test/support/windowSize';
import * as connectLabForm from '../../labs/useConnectLabForm';
import * as sideMenu from '../SideMenu';

let dentist;
let faultSpy;

function injectRenderingFault(moduleExports, exportName) {
  faultSpy = jest.spyOn(moduleExports, exportName).mockImplementation(() => {
    throw new Error(`Injected fault in ${exportName}`);
  });
}

async function crashConnectLabScreen() {
  injectRenderingFault(connectLabForm, 'useConnectLabForm');
  await pressControl('tab', 'Labs');
  await pressButton('Connect a lab');
  await screen.findByText('Something went wrong');
}

/** The side menu is outside every screen's boundary, and rotating to landscape mounts it. */
async function crashNavigator() {
  injectRenderingFault(sideMenu, 'SideMenu');
  await setWindowSize(TABLET_LANDSCAPE);
  await screen.findByText('Something went wrong');
}

async function expectQueuedPatientToSync() {
  await act(async () => setIsConnected(true));
  await waitFor(async () => {
    const patients = await readCollection('patients', ['practiceId', '==', dentist.orgId]);
    expect(patients).toMatchObject([{fullName: 'Noor Haddad'}]);
  });
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  dentist = await createDentist();
  await setWindowSize(TABLET_PORTRAIT);
  const app = await launchApp({account: dentist, path: 'labs'});
  await screen.findByText('No labs yet');
  await pressControl('tab', 'Patients');
  await screen.findByText('No patients yet');
  await waitForPersistedTexts(app, [dentist.displayName, dentist.organizationName, 'cuspline.monthly']);
  await act(async () => setIsConnected(false));
  await pressButton('New patient');
  await enterText('Full name', 'Noor Haddad');
  await pressButton('Save patient');
  await screen.findByText('Noor Haddad');
});

afterEach(() => faultSpy.mockRestore());

describe('after a screen crashes', () => {
  it('Back returns to the tab and keeps queued work', async () => {
    await crashConnectLabScreen();

    await pressButton('Back');

    expect(await findSelectedTab('Labs')).toBeOnTheScreen();
    await expectQueuedPatientToSync();
  });

  it('Retry renders the screen again', async () => {
    await crashConnectLabScreen();
    faultSpy.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByLabelText('Connect code')).toBeOnTheScreen();
  });
});

describe('after the navigator crashes', () => {
  it('Retry restarts the app and keeps queued work', async () => {
    await crashNavigator();
    faultSpy.mockRestore();

    await pressButton('Retry');

    expect(await findSelectedTab('Labs')).toBeOnTheScreen();
    await expectQueuedPatientToSync();
  });
});
