import {fireEventAsync, screen} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';
import {createDentist} from '../../../test/support/accounts';
import {enterText, pressButton} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';

/** Android sends the back button to the open Modal as onRequestClose, and not to BackHandler. */
function pressBackButton(sheetTitle) {
  return fireEventAsync(screen.getByRole('heading', {name: sheetTitle}), 'requestClose');
}

function showKeyboard({focusedInputTop}) {
  const focusedInput = {measureLayout: (ancestor, onSuccess) => onSuccess(0, focusedInputTop)};
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
  const [, listener] = KeyboardEvents.addListener.mock.calls.find(([eventName]) => eventName === 'keyboardDidShow');
  listener();
}

beforeEach(async () => {
  await launchApp({account: await createDentist(), path: 'patients'});
  await pressButton('New patient');
});

describe('Android’s back button', () => {
  it('closes a sheet without input', async () => {
    await pressBackButton('New patient');

    expect(screen.queryByLabelText('Full name')).not.toBeOnTheScreen();
  });

  it('keeps a sheet’s input, also on a second press', async () => {
    await enterText('Full name', 'Maria Santos');

    await pressBackButton('New patient');
    await pressBackButton('Discard your changes?');

    expect(screen.getByDisplayValue('Maria Santos')).toBeOnTheScreen();
  });
});

it('scrolls a sheet to its focused field when the keyboard has opened', () => {
  showKeyboard({focusedInputTop: 416});

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y: 400});
});
