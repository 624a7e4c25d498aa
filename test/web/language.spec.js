import {expect} from '@playwright/test';
import {createDentist} from '../support/accounts';
import {clickButton, clickControl, openApp} from './support/interactions';
import {test} from './support/test';

test.describe('in a French browser', () => {
  test.use({locale: 'fr-CA'});

  test('the lang attribute follows the browser’s language', async ({page}) => {
    await page.goto('/');

    await expect(page.locator('html')).toHaveAttribute('lang', 'fr-CA');
  });
});

test('the lang attribute and the title follow the language chosen in Profile', async ({page}) => {
  await openApp(page, await createDentist(), '/profile');

  await clickButton(page, /^Language/);
  await clickControl(page, 'radio', 'Español');

  await expect(page.locator('html')).toHaveAttribute('lang', 'es-US');
  await expect(page).toHaveTitle('Perfil · Cuspline');
});

test('the lang attribute returns to the browser’s language on sign-out', async ({page}) => {
  await openApp(page, await createDentist({language: 'es'}), '/profile');

  await clickButton(page, 'Cerrar sesión');

  await expect(page.locator('html')).toHaveAttribute('lang', 'en-US');
});
