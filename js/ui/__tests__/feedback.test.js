import {waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {createDentist, generateCredentials} from '../../../test/support/accounts';
import {enterText, pressButton} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';
import {renderComponent} from '../../../test/support/renderComponent';
import {findSelectedTab, submitSignIn} from '../../../test/support/session';
import {FieldError} from '../forms/FieldError';

const PROJECT_PLATFORM = Platform.OS;

async function saveName(displayName) {
  await launchApp({account: await createDentist(), path: 'profile/name'});
  await enterText('Your name', displayName);
  await pressButton('Save');
}

describe('haptic feedback', () => {
  it('signals a successful save', async () => {
    await saveName('Dr Ada Novak');

    await findSelectedTab('Profile');
    expect(trigger.mock.calls).toEqual([['notificationSuccess']]);
  });

  it('signals invalid input', async () => {
    await saveName('');

    await waitFor(() => expect(trigger.mock.calls).toEqual([['notificationError']]));
  });

  it('signals a refusal by the server', async () => {
    await launchApp();

    await submitSignIn(generateCredentials());

    await waitFor(() => expect(trigger.mock.calls).toEqual([['notificationError']]));
  });
});

describe('a field error', () => {
  afterEach(() => {
    jest.replaceProperty(Platform, 'OS', PROJECT_PLATFORM);
  });

  it.each([
    ['is announced on iOS', 'ios', [[expect.stringContaining('120'), {queue: true}]]],
    ['is left to its live region on Android', 'android', []],
  ])('%s', async (title, platform, expectedCalls) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await renderComponent(<FieldError validationCode="too-long:120" />);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(expectedCalls);
  });
});
