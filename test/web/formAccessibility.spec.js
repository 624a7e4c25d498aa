import {expect} from '@playwright/test';
import {callAs} from '../support/clients';
import {createScenario, createServiceItem, transitionCase} from '../support/fixtures';
import {expectAccessibleSheet, expectAccessibleView} from './support/axe';
import {createBusiness} from './support/business';
import {clickButton, fillFields, getVisibleText, openApp} from './support/interactions';
import {attachPhotos} from './support/photos';
import {chooseRestoration, clickTooth} from './support/prescriptionForm';
import {openPath} from './support/routes';
import {test} from './support/test';
import {VIEWPORTS} from './support/viewports';

// With the scenario's crown, these are more items than the form suggests.
const EXTRA_ITEM_NAMES = ['Gold crown', 'PFM crown', 'Pressed crown', 'Temporary crown'];

async function expectAccessibleSheets(page, path, buttonNames) {
  await openPath(page, path);
  for (const buttonName of buttonNames) {
    await expectAccessibleSheet(page, buttonName);
  }
}

for (const [layoutName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`in the ${layoutName} layout, axe passes`, () => {
    test.use({viewport});

    test('each prescription step and its sheets', async ({page, context}) => {
      const {dentist, labOwner} = await createScenario();
      await Promise.all(EXTRA_ITEM_NAMES.map(name => createServiceItem(labOwner, {name})));
      await openApp(page, dentist);

      await clickButton(page, 'New prescription');
      await expectAccessibleView(page, 'Patient and lab');
      await expectAccessibleSheet(page, /Connect a lab/);

      await clickButton(page, /Maria Santos/);
      await clickTooth(page, 36);
      await clickTooth(page, 37);
      await expectAccessibleView(page, 'Select teeth');

      await clickButton(page, 'Next');
      await chooseRestoration(page, 'Gold crown', 'A2');
      await expectAccessibleSheet(page, 'All 5 items');
      await expectAccessibleSheet(page, /^Separate some teeth/);
      await clickButton(page, /^Save as a template/);
      await fillFields(page, {'Template name': 'Molar'});
      await expectAccessibleView(page, 'Save as a template');
      await clickButton(page, 'Save');
      await expectAccessibleSheet(page, 'Manage');
      await clickButton(page, 'Add zones or stump');
      await expectAccessibleView(page, 'Restoration and shade');

      await clickButton(page, 'Next');
      await attachPhotos(page, 'Gallery', ['A1', 'A2']);
      await expectAccessibleView(page, 'Photos');
      await expectAccessibleSheet(page, /^Photo 1 of 2/);

      await clickButton(page, 'Next');
      await expectAccessibleView(page, 'Due date and notes');

      await clickButton(page, 'Next');
      await expectAccessibleView(page, 'Review');

      await context.setOffline(true);
      await clickButton(page, 'Send');
      await expect(getVisibleText(page, 'Will send when online')).toBeVisible();
      await expectAccessibleView(page, 'Queued');
    });

    test('the dentist’s sheets', async ({page}) => {
      const {dentist, labOwner, patient, sentCase, completedCase} = await createBusiness();
      await callAs(labOwner, 'declineCase', {caseId: sentCase.id, reason: 'Fully booked'});
      await openApp(page, dentist);

      await expectAccessibleSheets(page, `/cases/${sentCase.id}`, ['Print or share', 'Cancel case', 'Try another lab']);
      await expectAccessibleSheets(page, `/cases/${completedCase.id}`, ['Request a remake']);
      await expectAccessibleSheets(page, `/patients/${patient.id}`, ['Edit patient', 'Delete patient']);
      await expectAccessibleSheets(page, '/profile', [/^Tooth notation/, /^Language/]);
      await expectAccessibleSheets(page, '/profile/organization', [/^Time zone/]);
      await expectAccessibleSheets(page, '/profile/delete', ['Continue to delete']);
    });

    test('the lab’s sheets', async ({page}) => {
      const {labOwner, sentCase, routeParams} = await createBusiness();
      await openApp(page, labOwner);

      await expectAccessibleSheets(page, '/', ['Filter by assignee', /^Reassign/]);
      await expectAccessibleSheets(page, `/cases/${sentCase.id}`, ['Decline']);
      await transitionCase(labOwner, sentCase, 'accepted');
      await expectAccessibleSheets(page, `/cases/${sentCase.id}`, ['Delay', 'Mark Completed']);
      await expectAccessibleSheets(page, '/employees', ['Invite employee', /^Revoke/]);
      await expectAccessibleSheets(page, `/employees/${routeParams.employeeId}`, ['Remove']);
      await expectAccessibleSheets(page, '/reports', ['Report settings']);
    });
  });
}
