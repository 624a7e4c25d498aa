import {screen} from '@testing-library/react-native';
import {createDentist, createLabOwner} from '../support/accounts';
import {createServiceItem} from '../support/fixtures';
import {enterText, pressButton} from '../support/interactions';
import {launchApp} from '../support/phoneApp';

it('acceptance check 2: a lab’s active items appear under Labs once the dentist enters its connect code', async () => {
  const [dentist, labOwner] = await Promise.all([createDentist(), createLabOwner()]);
  await createServiceItem(labOwner, {name: 'Zirconia crown', unitPrice: 12000});
  await createServiceItem(labOwner, {name: 'Gold crown', active: false});
  await launchApp({account: dentist, path: 'labs'});

  await pressButton('Connect a lab');
  await enterText('Connect code', labOwner.connectCode);
  await pressButton('Connect');

  expect(await screen.findByText('Zirconia crown')).toBeOnTheScreen();
  expect(screen.getByText('$120.00')).toBeOnTheScreen();
  expect(screen.queryByText('Gold crown')).not.toBeOnTheScreen();
});
