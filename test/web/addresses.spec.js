import {expect} from '@playwright/test';
import {ROLES} from '../../functions/domain/roles';
import {createBusiness} from './support/business';
import {clickButton, getVisibleText, openApp, waitForContent} from './support/interactions';
import {buildRoutePath, openPath, readRoutesOfRole, readRouteTable} from './support/routes';
import {stopApp} from './support/stopApp';
import {test} from './support/test';

const FAILURE_TITLE_PATTERN = /^(Something went wrong|This could not be opened)$/;

let business;

test.describe.configure({mode: 'default'});

test.beforeAll(async () => {
  business = await createBusiness();
});

/** The exact comparisons also show that neither the address nor the title has a patient's name. */
async function expectScreen(page, path, pageTitle) {
  await expect(page).toHaveTitle(pageTitle);
  await waitForContent(page);
  await expect(page).toHaveURL(path);
  await expect(getVisibleText(page, FAILURE_TITLE_PATTERN)).toBeHidden();
}

async function signOut(page) {
  await openPath(page, '/profile');
  await clickButton(page, 'Sign out');
  await expect(page).toHaveTitle('Sign in · Cuspline');
}

for (const role of ROLES) {
  test(`each ${role} screen’s address survives sign-in and reload`, async ({page}) => {
    test.slow();
    await page.goto('/');

    for (const route of await readRoutesOfRole(page, role)) {
      await test.step(route.name, async () => {
        const path = buildRoutePath(route, business);

        await openApp(page, business.accountsByRole[role], path);
        await expectScreen(page, path, route.pageTitle);

        await stopApp(page);
        await page.reload();
        await expectScreen(page, path, route.pageTitle);

        await signOut(page);
      });
    }
  });
}

test('each signed-out screen opens by its address', async ({page}) => {
  await page.goto('/');

  for (const {path, pageTitle} of (await readRouteTable(page)).signedOut) {
    await page.goto(`/${path}`);

    await expectScreen(page, `/${path}`, pageTitle);
  }
});

test('an employee’s link to Reports waits for the lab’s report settings', async ({page}) => {
  await openApp(page, business.accountsByRole.employee, '/reports');

  await expectScreen(page, '/reports', 'Reports · Cuspline');
});

test('the address of another role’s screen opens Home', async ({page}) => {
  await openApp(page, business.accountsByRole.employee, '/revenue');

  await expectScreen(page, '/', 'Home · Cuspline');
});

test('a prescription started from a patient’s history has only ids in its address', async ({page}) => {
  await openApp(page, business.dentist, '/patients');

  await clickButton(page, /Maria Santos/);
  await expectScreen(page, `/patients/${business.patient.id}`, 'Patient history · Cuspline');
  await clickButton(page, 'New prescription');

  await expect(page).toHaveURL(new RegExp(`/prescriptions/[\\da-f-]+\\?patientId=${business.patient.id}$`));
  await expect(page).toHaveTitle('Prescription · Cuspline');
});
