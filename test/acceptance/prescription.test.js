import {screen} from '@testing-library/react-native';
import {setIsConnected} from '../nativeModules/netInfo';
import {openCaseDetail, waitForCaseToLoad} from '../support/caseDetail';
import {readPracticeCases} from '../support/cases';
import {createScenario, createServiceItem} from '../support/fixtures';
import {enterText, pressButton, pressControl, pressTiles} from '../support/interactions';
import {launchApp, terminateApp} from '../support/phoneApp';
import {takePhoto} from '../support/photos';
import {
  findStep,
  reviewAndSend,
  selectTeeth,
  startCrownPrescription,
  startPrescription,
  waitForSentCase,
  waitForUploadedPhotos,
} from '../support/prescriptionForm';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

it('acceptance check 3: a line without a shade blocks Send and flags the shade', async () => {
  await startPrescription(scenario);
  await selectTeeth([36]);
  await pressTiles('Zirconia crown');
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');

  await pressButton('Send');

  expect(await findStep('Restoration and shade')).toBeOnTheScreen();
  expect(screen.getByText('Choose a shade, or “No shade”.')).toBeOnTheScreen();
  expect(await readPracticeCases(scenario.dentist)).not.toContainEqual(expect.objectContaining({status: 'sent'}));
});

it('acceptance check 4: lines of 1 × 12000 and 2 × 8000 total 28000, are Sent, and reach the inbox', async () => {
  await createServiceItem(scenario.labOwner, {name: 'Pressed veneer', restorationType: 'veneer', unitPrice: 8000});
  const dentistApp = await startPrescription(scenario);
  await selectTeeth([11, 21, 36]);
  await pressButton('Separate some teeth');
  await pressControl('checkbox', '36');
  await pressButton('Separate');
  await pressTiles('Pressed veneer', 'B1', 'Tooth 36', 'Zirconia crown', 'A2');

  await reviewAndSend();

  await waitForCaseToLoad();
  expect(await screen.findByText('$280.00')).toBeOnTheScreen();
  expect(await waitForSentCase(scenario.dentist)).toMatchObject({totalPrice: 28000, teeth: [11, 21, 36]});
  await terminateApp(dentistApp);
  await launchApp({account: scenario.labOwner});
  expect(await screen.findByText('Maria Santos')).toBeOnTheScreen();
});

it('acceptance check 8: editing an item’s price leaves the total of a sent case unchanged', async () => {
  const dentistApp = await startCrownPrescription(scenario);
  await reviewAndSend();
  const labCase = await waitForSentCase(scenario.dentist);
  await terminateApp(dentistApp);
  const labApp = await launchApp({account: scenario.labOwner, path: `catalogue/${scenario.crown.id}`});

  await enterText('Price (USD)', '150');
  await pressButton('Save');

  await screen.findByText('$150.00');
  await terminateApp(labApp);
  await openCaseDetail(scenario.dentist, labCase);
  expect(await screen.findAllByText('$120.00')).toHaveLength(2);
  expect(await waitForSentCase(scenario.dentist)).toMatchObject({totalPrice: 12000});
});

it('acceptance check 9: a case with 3 photos sent in airplane mode waits, and arrives after reconnecting', async () => {
  const dentistApp = await startCrownPrescription(scenario);
  await pressButton('Next');
  setIsConnected(false);
  await takePhoto();
  await takePhoto();
  await takePhoto();
  await reviewAndSend();
  await screen.findByText('Will send when online');

  setIsConnected(true);

  const labCase = await waitForSentCase(scenario.dentist);
  await waitForUploadedPhotos(labCase, 3);
  await terminateApp(dentistApp);
  await openCaseDetail(scenario.labOwner, labCase);
  expect(await screen.findByRole('button', {name: 'Photo 1 of 3'})).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Photo 2 of 3'})).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Photo 3 of 3'})).toBeOnTheScreen();
});
