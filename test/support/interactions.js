import {fireEventAsync, screen} from '@testing-library/react-native';

/** Waits for an enabled control and presses it. view defaults to the app that was rendered last. */
export async function pressControl(role, name, view = screen) {
  await fireEventAsync.press(await view.findByRole(role, {name, disabled: false}));
}

export function pressButton(name, view) {
  return pressControl('button', name, view);
}

export async function enterText(label, text, view = screen) {
  await fireEventAsync.changeText(await view.findByLabelText(label), text);
}

/** Presses each of the radio tiles named in labels, such as an item and a shade. */
export async function pressTiles(...labels) {
  for (const label of labels) {
    await pressControl('radio', label);
  }
}
