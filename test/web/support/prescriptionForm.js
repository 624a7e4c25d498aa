import {clickButton, clickControl, openApp} from './interactions';

export function clickTooth(page, toothNumber) {
  return clickControl(page, 'checkbox', new RegExp(`^${toothNumber},`));
}

export async function chooseRestoration(page, itemName, shade) {
  await clickControl(page, 'radio', new RegExp(`^${itemName}`));
  await clickControl(page, 'radio', shade);
}

/** Signs in as the scenario's dentist, enters its crown on 36 in A2, and stops at the photos step. */
export async function openPhotosStep(page, {dentist, patient, crown}) {
  await openApp(page, dentist);
  await clickButton(page, 'New prescription');
  await clickButton(page, new RegExp(patient.fullName));
  await clickTooth(page, 36);
  await clickButton(page, 'Next');
  await chooseRestoration(page, crown.name, 'A2');
  await clickButton(page, 'Next');
}

export async function reviewAndSend(page) {
  await clickButton(page, 'Review');
  await clickButton(page, 'Send');
}
