import {screen} from '@testing-library/react-native';
import {createDentist} from '../support/accounts';
import {launchApp} from '../support/phoneApp';

it('acceptance check 1: a new dentist with an active subscription and no data sees "No cases yet"', async () => {
  const dentist = await createDentist();

  await launchApp({account: dentist});

  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
});
