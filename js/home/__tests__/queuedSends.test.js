import {act, screen} from '@testing-library/react-native';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {updateDocument} from '../../../test/support/adminDocuments';
import {createScenario} from '../../../test/support/fixtures';
import {pressButton} from '../../../test/support/interactions';
import {restartApp, waitForPersistedTexts} from '../../../test/support/phoneApp';
import {reviewAndSend, startCrownPrescription} from '../../../test/support/prescriptionForm';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
  const app = await startCrownPrescription(scenario);
  await waitForPersistedTexts(app, [scenario.crown.name]);
  await act(async () => setIsConnected(false));
  await reviewAndSend();
  await screen.findByText('Will send when online');
  await restartApp(app);
  await screen.findByRole('heading', {name: 'Waiting to send'});
});

it('takes a queued send back to Draft from its card', async () => {
  await pressButton('Back to Draft');

  expect(await screen.findByRole('button', {name: /^Maria Santos · Draft/})).toBeOnTheScreen();
});

it('opens a draft’s card in the prescription form', async () => {
  await pressButton('Back to Draft');

  await pressButton(/^Maria Santos · Draft/);

  expect(await screen.findByRole('button', {name: 'Delete draft'})).toBeOnTheScreen();
});

it('shows a refused send with its reason', async () => {
  await updateDocument(`serviceItems/${scenario.crown.id}`, {active: false});

  await act(async () => setIsConnected(true));

  expect(await screen.findByRole('heading', {name: 'Needs your attention'})).toBeOnTheScreen();
  expect(await screen.findByText('The lab no longer offers this item. Choose another.')).toBeOnTheScreen();
});
