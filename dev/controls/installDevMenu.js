import {Alert, DevSettings} from 'react-native';
import logins from '../logins.json';
import {expireSubscription} from './expireSubscription';
import {FAKE_SETTINGS} from './fakeSettings';

function showLogins() {
  const entries = logins.accounts.map(({email, description}) => `${description}\n${email}`);
  Alert.alert(`Password: ${logins.password}`, entries.join('\n\n'));
}

/** Adds the controls to React Native's dev menu, and returns getMode(fakeName). A reload restores the defaults. */
export function installDevMenu(firebase, project) {
  const modesByFakeName = {};
  for (const [fakeName, {title, defaultMode, labelsByMode}] of Object.entries(FAKE_SETTINGS)) {
    modesByFakeName[fakeName] = defaultMode;
    for (const [mode, label] of Object.entries(labelsByMode)) {
      DevSettings.addMenuItem(`${title}: ${label}`, () => {
        modesByFakeName[fakeName] = mode;
      });
    }
  }
  DevSettings.addMenuItem('Expire my plan now', async () => {
    Alert.alert('Plan', await expireSubscription(firebase, project).catch(error => error.message));
  });
  DevSettings.addMenuItem('Show dev logins', showLogins);
  return fakeName => modesByFakeName[fakeName];
}
