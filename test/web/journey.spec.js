import {expect} from '@playwright/test';
import {generateCredentials} from '../support/accounts';
import {getTimelineEntry} from './support/caseDetail';
import {clickButton, clickControl, fillFields, getControl, getVisibleText} from './support/interactions';
import {attachPhotos, expectDecodedPhotos} from './support/photos';
import {chooseRestoration, clickTooth, reviewAndSend} from './support/prescriptionForm';
import {test} from './support/test';

const CONNECT_CODE_PATTERN = /^[A-Z\d]{4}\W[A-Z\d]{4}$/;

// A new account's tooth notation and currency follow its region. Ireland uses FDI and the euro.
test.use({locale: 'en-IE'});

async function registerAndSubscribe(page, roleName, namesByLabel) {
  const {email, password} = generateCredentials();
  await page.goto('/');
  await clickButton(page, 'Create an account');
  await clickControl(page, 'radio', roleName);
  await fillFields(page, {...namesByLabel, 'E-mail': email, Password: password});
  await clickButton(page, 'Create account');
  await clickButton(page, 'Subscribe');
  await expect(getVisibleText(page, 'No cases yet')).toBeVisible();
}

async function addServiceItem(page, {name, restorationType, price}) {
  await clickButton(page, 'New item');
  await fillFields(page, {Name: name, Material: 'Zirconia', 'Price (EUR)': price, 'Turnaround (working days)': '5'});
  await clickControl(page, 'radio', restorationType);
  await clickButton(page, 'Save');
  await expect(getControl(page, 'button', new RegExp(name))).toBeVisible();
}

async function sendBridgeAndCrown(page) {
  await clickButton(page, 'New prescription');
  await clickButton(page, 'New patient');
  await fillFields(page, {'Full name': 'Maria Santos'});
  await clickButton(page, 'Save patient');
  await clickControl(page, 'radio', 'Bridge');
  await clickTooth(page, 14);
  await clickTooth(page, 16);
  await clickControl(page, 'radio', 'Single teeth');
  await clickTooth(page, 36);
  await clickButton(page, 'Next');
  await chooseRestoration(page, 'Zirconia bridge', 'A2');
  await clickButton(page, 'Next');
  await chooseRestoration(page, 'Zirconia crown', 'A3');
  await clickButton(page, 'Next');
  await attachPhotos(page, 'Gallery', ['A2', 'A3']);
  await reviewAndSend(page);
}

test('a new dentist sends a prescription, and a new lab takes it to Completed', async ({
  page: dentistPage,
  secondPage: labPage,
}) => {
  const connectCode = await test.step('the lab registers, subscribes and adds items', async () => {
    await registerAndSubscribe(labPage, /^Technician/, {'Your name': 'Kenji Mori', 'Lab name': 'Northlight Lab'});
    await clickControl(labPage, 'tab', 'Catalogue');
    await addServiceItem(labPage, {name: 'Zirconia bridge', restorationType: 'Bridge', price: '110'});
    await addServiceItem(labPage, {name: 'Zirconia crown', restorationType: 'Crown', price: '120'});
    return getVisibleText(labPage, CONNECT_CODE_PATTERN).innerText();
  });

  await test.step('the dentist registers, subscribes and connects', async () => {
    await registerAndSubscribe(dentistPage, /^Dentist/, {'Your name': 'Dr Okafor', 'Practice name': 'Harbour Dental'});
    await clickControl(dentistPage, 'tab', 'Labs');
    await clickButton(dentistPage, 'Connect a lab');
    await fillFields(dentistPage, {'Connect code': connectCode});
    await clickButton(dentistPage, 'Connect');
    await expect(getVisibleText(dentistPage, 'Zirconia bridge')).toBeVisible();
  });

  await test.step('the dentist sends a bridge on 14–16 and a crown on 36, with two photos', async () => {
    await clickControl(labPage, 'tab', 'Home');
    await clickControl(dentistPage, 'tab', 'Home');
    await sendBridgeAndCrown(dentistPage);
    await expect(getTimelineEntry(dentistPage, 'Sent')).toBeVisible();
  });

  await test.step('the lab sees the case arrive with its photos', async () => {
    await clickButton(labPage, /^Maria Santos/);
    await expect(getVisibleText(labPage, /14–16/)).toBeVisible();
    await expect(getVisibleText(labPage, '€450.00')).toBeVisible();
    await expectDecodedPhotos(labPage, 2);
  });

  await test.step('the dentist sees the lab accept', async () => {
    await clickButton(labPage, 'Accept');
    await expect(getTimelineEntry(dentistPage, 'Accepted')).toBeVisible();
  });

  await test.step('the dentist sees the lab delay', async () => {
    await clickButton(labPage, 'Delay');
    await fillFields(labPage, {Reason: 'Furnace repair'});
    await clickButton(labPage, 'Propose new date');
    await expect(getTimelineEntry(dentistPage, 'Delayed')).toContainText('Furnace repair');
  });

  await test.step('the dentist sees the lab complete', async () => {
    await clickButton(labPage, 'Mark Completed');
    await fillFields(labPage, {'Shipping note': 'Courier 4471'});
    await clickButton(labPage, 'Finished and shipped');
    await expect(getTimelineEntry(dentistPage, 'Completed')).toBeVisible();
    await expect(getVisibleText(dentistPage, /Courier 4471/)).toBeVisible();
  });
});
