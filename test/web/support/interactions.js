import {expect} from '@playwright/test';

/** scope is a page or a locator. A string name must match exactly. */
export function getControl(scope, role, name) {
  return scope.getByRole(role, {name, exact: true});
}

/** Screens beneath the open one stay in the document, hidden. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, {exact: true}).filter({visible: true}).first();
}

export function clickControl(scope, role, name) {
  return getControl(scope, role, name).click();
}

export function clickButton(scope, name) {
  return clickControl(scope, 'button', name);
}

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getControl(page, 'textbox', label).fill(text);
  }
}

/** Waits until a screen is open and none of it is loading. */
export async function waitForContent(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(getControl(page, 'progressbar', 'Loading')).toHaveCount(0);
}

export async function submitSignIn(page, {email, password}) {
  await fillFields(page, {'E-mail': email, Password: password});
  await clickButton(page, 'Sign in');
  await expect(page).not.toHaveTitle('Sign in · Cuspline');
  await waitForContent(page);
}

export async function openApp(page, account, path = '/') {
  await page.goto(path);
  await submitSignIn(page, account);
}
