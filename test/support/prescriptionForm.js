import {screen, waitFor} from '@testing-library/react-native';
import {readCollection, readDocument} from './adminDocuments';
import {readPracticeCases} from './cases';
import {pressButton, pressControl, pressTiles} from './interactions';
import {launchApp} from './phoneApp';

export function findStep(title) {
  return screen.findByRole('heading', {name: title});
}

/** Launches the dentist's app, opens a new prescription from Home, and chooses the patient. */
export async function startPrescription({dentist, patient}) {
  const app = await launchApp({account: dentist});
  await pressButton('New prescription');
  await pressButton(patient.fullName);
  return app;
}

export async function pressTeeth(teeth) {
  for (const toothNumber of teeth) {
    await pressControl('checkbox', new RegExp(`^${toothNumber},`));
  }
}

/** Presses teeth in the mode named groupKindLabel, and continues to the restorations. */
export async function selectTeeth(teeth, groupKindLabel = 'Single teeth') {
  await pressControl('radio', groupKindLabel);
  await pressTeeth(teeth);
  await pressButton('Next');
}

/** Enters the scenario's crown on 36 in A2, and stays on the restorations step. */
export async function startCrownPrescription(scenario) {
  const app = await startPrescription(scenario);
  await selectTeeth([36]);
  await pressTiles(scenario.crown.name, 'A2');
  return app;
}

export async function reviewAndSend() {
  await pressButton('Review');
  await pressButton('Send');
}

/** Waits until the practice's only case on the server has expectedFields, and returns it. */
export function waitForOnlyCase(dentist, expectedFields) {
  return waitFor(async () => {
    const labCases = await readPracticeCases(dentist);
    expect(labCases).toMatchObject([expectedFields]);
    return labCases[0];
  });
}

/** Waits until the practice's only case is sent, and returns it with its lines and totalPrice. */
export async function waitForSentCase(dentist) {
  const labCase = await waitForOnlyCase(dentist, {status: 'sent'});
  const lines = await readCollection(`cases/${labCase.id}/lines`);
  const {totalPrice} = await readDocument(`casePrices/${labCase.id}`);
  return {...labCase, totalPrice, lines: lines.sort((first, second) => first.index - second.index)};
}

export function waitForUploadedPhotos(labCase, photoCount) {
  return waitFor(async () => {
    const photos = await readCollection(`cases/${labCase.id}/photos`);
    expect(photos.map(photo => photo.uploadState)).toEqual(Array(photoCount).fill('uploaded'));
  });
}
