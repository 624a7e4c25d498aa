import {FAKE_SETTINGS} from './fakeSettings';

function getStorageKey(fakeName) {
  return `cuspline.dev.${fakeName}Mode`;
}

/** Reads localStorage on every call, so that the app's tab follows the controls' tab without a reload. */
export function getStoredMode(fakeName) {
  return localStorage.getItem(getStorageKey(fakeName)) ?? FAKE_SETTINGS[fakeName].defaultMode;
}

export function setStoredMode(fakeName, mode) {
  localStorage.setItem(getStorageKey(fakeName), mode);
}
