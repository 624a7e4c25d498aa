import {expect} from '@playwright/test';
import {createScenario} from '../support/fixtures';
import {clickButton, clickControl, fillFields, getControl, openApp} from './support/interactions';
import {test} from './support/test';

const WIDEST_NARROW_VIEWPORT = {width: 899, height: 800};
const NARROWEST_WIDE_VIEWPORT = {width: 900, height: 800};

async function openServiceItem(page, viewport) {
  await page.setViewportSize(viewport);
  await openApp(page, (await createScenario()).labOwner);
  await clickControl(page, 'tab', 'Catalogue');
  await clickButton(page, /Zirconia crown/);
  await expect(getControl(page, 'heading', 'Edit item')).toBeVisible();
}

test('from 900 pt, the menu, the list and the detail are side by side', async ({page}) => {
  await openServiceItem(page, NARROWEST_WIDE_VIEWPORT);

  const menuBox = await page.getByRole('navigation').boundingBox();
  const rowBox = await getControl(page, 'button', /Zirconia crown/).boundingBox();
  const fieldBox = await getControl(page, 'textbox', 'Name').boundingBox();

  expect(rowBox.x).toBeGreaterThanOrEqual(menuBox.x + menuBox.width);
  expect(fieldBox.x).toBeGreaterThanOrEqual(rowBox.x + rowBox.width);
  expect(fieldBox.x + fieldBox.width).toBeLessThanOrEqual(NARROWEST_WIDE_VIEWPORT.width);
});

test('below 900 pt, the detail replaces the menu and the list', async ({page}) => {
  await openServiceItem(page, WIDEST_NARROW_VIEWPORT);

  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(getControl(page, 'heading', 'Catalogue')).toBeHidden();
});

test('crossing 900 pt keeps the selected tab and the open form’s input', async ({page}) => {
  await openServiceItem(page, WIDEST_NARROW_VIEWPORT);
  await fillFields(page, {Name: 'Layered crown'});

  await page.setViewportSize(NARROWEST_WIDE_VIEWPORT);

  await expect(page.getByRole('tab', {selected: true})).toHaveAccessibleName('Catalogue');
  await expect(getControl(page, 'heading', 'Catalogue')).toBeVisible();
  await expect(getControl(page, 'textbox', 'Name')).toHaveValue('Layered crown');
});
