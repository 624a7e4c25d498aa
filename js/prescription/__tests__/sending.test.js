import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {trigger} from 'react-native-haptic-feedback';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {readDocument, updateDocument} from '../../../test/support/adminDocuments';
import {findTimelineEntry} from '../../../test/support/caseDetail';
import {readPracticeCases} from '../../../test/support/cases';
import {createScenario, createSentCase, createServiceItem} from '../../../test/support/fixtures';
import {enterText, pressButton, pressTiles} from '../../../test/support/interactions';
import {launchApp, restartApp, waitForPersistedTexts} from '../../../test/support/phoneApp';
import {pickPhotos} from '../../../test/support/photos';
import {
  findStep,
  pressTeeth,
  reviewAndSend,
  selectTeeth,
  startCrownPrescription,
  waitForSentCase,
  waitForUploadedPhotos,
} from '../../../test/support/prescriptionForm';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

async function queueCrownOffline() {
  await startCrownPrescription(scenario);
  setIsConnected(false);
  await reviewAndSend();
  await screen.findByText('Will send when online');
}

async function sendDeactivatedCrown() {
  await createServiceItem(scenario.labOwner, {name: 'Layered crown', unitPrice: 9900});
  await queueCrownOffline();
  await updateDocument(`serviceItems/${scenario.crown.id}`, {active: false});
  setIsConnected(true);
  await screen.findByText('Not sent');
}

it('sends a crown for a recent patient in 8 taps from Home', async () => {
  await launchApp({account: scenario.dentist});

  await pressButton('New prescription');
  await pressButton('Maria Santos');
  await pressTeeth([36]);
  await pressButton('Next');
  await pressTiles('Zirconia crown');
  await pressTiles('A2');
  await pressButton('Review');
  await pressButton('Send');

  expect(await findTimelineEntry('Sent')).toBeOnTheScreen();
});

it('sends one case after a double tap on Send', async () => {
  await startCrownPrescription(scenario);
  await pressButton('Review');
  const sendButton = await screen.findByRole('button', {name: 'Send', disabled: false});

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  await findTimelineEntry('Sent');
  expect(await readPracticeCases(scenario.dentist)).toMatchObject([{status: 'sent', caseNumber: 1001}]);
});

it('confirms Send with haptic feedback', async () => {
  await queueCrownOffline();

  await waitFor(() => expect(trigger).toHaveBeenLastCalledWith('notificationSuccess'));
});

it('keeps the step and the input through a token refresh', async () => {
  const {services} = await startCrownPrescription(scenario);
  await enterText('Material details', 'High translucency');

  await services.firebase.auth.currentUser.getIdToken(true);

  expect(await screen.findByDisplayValue('High translucency')).toBeOnTheScreen();
  await reviewAndSend();
  const {lines} = await waitForSentCase(scenario.dentist);
  expect(lines).toMatchObject([{teeth: [36], shade: 'A2', materialDetail: 'High translucency'}]);
});

it('delivers a new patient’s case with photos that was written after a cold start in airplane mode', async () => {
  const app = await launchApp({account: scenario.dentist});
  await waitForPersistedTexts(app, ['Zirconia crown', 'Maria Santos', '"collectionPath":"cases"']);
  setIsConnected(false);
  await restartApp(app);
  await pressButton('New prescription');
  await pressButton('New patient');
  await enterText('Full name', 'Noor Haddad');
  await pressButton('Save patient');
  await selectTeeth([46]);
  await pressTiles('Zirconia crown', 'A3');
  await pressButton('Next');
  await pickPhotos(2);
  await reviewAndSend();
  await screen.findByText('Will send when online');

  setIsConnected(true);

  const labCase = await waitForSentCase(scenario.dentist);
  expect(labCase).toMatchObject({teeth: [46], totalPrice: 12000, photoCount: 2});
  expect(await readDocument(`patients/${labCase.patientId}`)).toMatchObject({fullName: 'Noor Haddad'});
  await waitForUploadedPhotos(labCase, 2);
});

it('returns a queued send to the form when it is taken back', async () => {
  await queueCrownOffline();

  await pressButton('Back to Draft');

  expect(await findStep('Review')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', {name: 'Send'})).toBeEnabled());
});

it('opens a refused send at the flagged field, with the reason', async () => {
  await sendDeactivatedCrown();

  expect(await findStep('Restoration and shade')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByText(/^The lab no longer offers this item/)).toHaveLength(2));
});

it('sends a refused case once the field is corrected', async () => {
  await sendDeactivatedCrown();

  await pressTiles('Layered crown');
  await reviewAndSend();

  expect(await waitForSentCase(scenario.dentist)).toMatchObject({totalPrice: 9900, lines: [{shade: 'A2'}]});
});

it('leads to Case Detail for an id that is already sent', async () => {
  const labCase = await createSentCase(scenario);

  await launchApp({account: scenario.dentist, path: `prescriptions/${labCase.id}`});

  expect(await findTimelineEntry('Sent')).toBeOnTheScreen();
});
