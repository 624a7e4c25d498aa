import {screen} from '@testing-library/react-native';
import {enterText, pressButton} from './interactions';

export async function enterCredentials({email, password}) {
  await enterText('E-mail', email);
  await enterText('Password', password);
}

export async function submitSignIn(credentials) {
  await enterCredentials(credentials);
  await pressButton('Sign in');
}

export function findSelectedTab(name) {
  return screen.findByRole('tab', {name, selected: true});
}
