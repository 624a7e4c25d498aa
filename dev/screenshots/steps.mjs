import {openPath} from '../../test/web/support/routes.js';
import {drawShadeView} from '../seed/illustrations/frontalViews.mjs';
import {renderPhoto} from '../seed/illustrations/renderPhoto.mjs';

// A step is a function of the page. Each export is a step, or returns one.

/** Finds the first control whose name contains name, inside the open sheet if there is one. */
async function findControl(page, role, name) {
  const dialogs = page.getByRole('dialog');
  const scope = (await dialogs.count()) > 0 ? dialogs.last() : page;
  return scope.getByRole(role, {name}).first();
}

export function clickControl(role, name) {
  return async page => (await findControl(page, role, name)).click();
}

export function clickButton(name) {
  return clickControl('button', name);
}

export function clickRadio(name) {
  return clickControl('radio', name);
}

export function clickTooth(toothNumber) {
  return clickControl('checkbox', new RegExp(`^${toothNumber},`));
}

export function fillField(label, text) {
  return async page => (await findControl(page, 'textbox', label)).fill(text);
}

export function fillSearch(text) {
  return async page => (await findControl(page, 'searchbox')).fill(text);
}

function findText(page, text, options) {
  return page.getByText(text, options).filter({visible: true}).first();
}

export function waitForText(text) {
  return page => findText(page, text).waitFor();
}

export function waitForRole(role, name) {
  return page => page.getByRole(role, {name}).first().waitFor();
}

/** This step is repeated in each view, because a resize moves the text. */
export function scrollToText(text) {
  const runStep = page =>
    findText(page, text, {exact: true}).evaluate(element => element.scrollIntoView({block: 'center'}));
  return Object.assign(runStep, {isRepeatedPerView: true});
}

export function openScreen(path) {
  return page => openPath(page, path);
}

export async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

export function attachPhoto(buttonName) {
  return async page => {
    const {photo} = await renderPhoto(drawShadeView({shade: 'A2'}));
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(buttonName)(page)]);
    await fileChooser.setFiles({name: 'shade.jpg', mimeType: 'image/jpeg', buffer: photo});
  };
}
