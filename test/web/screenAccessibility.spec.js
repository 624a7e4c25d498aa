import {expect} from '@playwright/test';
import {ROLES} from '../../functions/domain/roles';
import {createDentist, createEmployee, createLogin} from '../support/accounts';
import {callAs} from '../support/clients';
import {expectAccessibleSheet, expectAccessibleView} from './support/axe';
import {createBusiness} from './support/business';
import {clickButton, openApp, submitSignIn} from './support/interactions';
import {buildRoutePath, openPath, readRoutesOfRole, readRouteTable} from './support/routes';
import {test} from './support/test';
import {VIEWPORTS} from './support/viewports';

let business;

test.describe.configure({mode: 'default'});

test.beforeAll(async () => {
  business = await createBusiness();
});

async function expectAccessibleRoutes(page, routes) {
  for (const route of routes) {
    await openPath(page, buildRoutePath(route, business));
    await expect(page).toHaveTitle(route.pageTitle);
    await expectAccessibleView(page, route.name);
  }
}

for (const [layoutName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`in the ${layoutName} layout, axe passes`, () => {
    test.use({viewport});

    for (const role of ROLES) {
      test(`each ${role} screen`, async ({page}) => {
        await openApp(page, business.accountsByRole[role]);

        await expectAccessibleRoutes(page, await readRoutesOfRole(page, role));
      });
    }

    test('the signed-out screens', async ({page}) => {
      await page.goto('/');

      await expectAccessibleSheet(page, 'Forgot password?');
      await expectAccessibleRoutes(page, (await readRouteTable(page)).signedOut);
    });

    test('the screens of accounts without access', async ({page}) => {
      const accountsByRouteName = {
        Unregistered: await createLogin(),
        RemovedEmployee: await createEmployee(business.labOwner),
        Paywall: await createDentist({isSubscribed: false}),
      };
      await callAs(business.labOwner, 'removeEmployee', {employeeId: accountsByRouteName.RemovedEmployee.userId});
      await page.goto('/');

      for (const [routeName, account] of Object.entries(accountsByRouteName)) {
        await submitSignIn(page, account);
        await expectAccessibleView(page, routeName);
        await openPath(page, '/profile');
        await clickButton(page, 'Sign out');
      }
    });
  });
}
