import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {createLabOwner, lapseSubscription} from '../../../test/support/accounts';
import {readCollection, readDocument} from '../../../test/support/adminDocuments';
import {createServiceItem} from '../../../test/support/fixtures';
import {enterText, pressButton, pressControl} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';

let labOwner;

beforeEach(async () => {
  labOwner = await createLabOwner();
});

async function openNewItem(name, priceText) {
  await launchApp({account: labOwner, path: 'catalogue'});
  await pressButton('New item');
  await enterText('Name', name);
  await enterText('Price (USD)', priceText);
}

async function openStoredItem(overrides) {
  const serviceItem = await createServiceItem(labOwner, overrides);
  await launchApp({account: labOwner, path: 'catalogue'});
  await pressButton(/Zirconia crown/);
  return serviceItem;
}

async function saveItem() {
  await pressButton('Save');
  await screen.findByText('Your connect code');
}

describe('a new catalogue item', () => {
  it('is stored with its typed price in minor units', async () => {
    await openNewItem('Acrylic denture', '1 200,50');
    await pressControl('radio', 'Denture');

    await saveItem();

    expect(await readCollection('serviceItems', ['labId', '==', labOwner.orgId])).toMatchObject([
      {name: 'Acrylic denture', restorationType: 'denture', unitPrice: 120050, pricingUnit: 'arch', active: true},
    ]);
  });

  it('flags a price with too many decimals', async () => {
    await openNewItem('Zirconia crown', '120.505');

    await pressButton('Save');

    expect(await screen.findByText('Enter a price like 1250.00, with at most 2 decimals.')).toBeOnTheScreen();
  });

  it('is saved by Retry after an offline attempt', async () => {
    await openNewItem('Zirconia crown', '75');
    setIsConnected(false);
    await screen.findByText('You are offline. Changes need a connection.');
    await pressButton('Save');
    await screen.findByText('You are offline. This needs a connection.');
    setIsConnected(true);
    await waitFor(() =>
      expect(screen.queryByText('You are offline. Changes need a connection.')).not.toBeOnTheScreen(),
    );

    await pressButton('Retry');

    expect(await screen.findByText('$75.00')).toBeOnTheScreen();
  });

  it('is not discarded without a question', async () => {
    await openNewItem('Zirconia crown', '75');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zirconia crown');
  });
});

describe('a stored catalogue item', () => {
  it('keeps its price when it is opened and saved', async () => {
    const {id} = await openStoredItem({unitPrice: 123405, hasCases: true});

    await saveItem();

    expect(await readDocument(`serviceItems/${id}`)).toMatchObject({unitPrice: 123405, hasCases: true});
  });

  it.each([true, false])('has active set to %s by its switch', async active => {
    const {id} = await openStoredItem({active: !active});

    await fireEventAsync(await screen.findByLabelText('Available to order'), 'valueChange', active);

    await waitFor(async () => expect(await readDocument(`serviceItems/${id}`)).toMatchObject({active}));
  });

  it('is deleted after a confirmation', async () => {
    await openStoredItem();
    await pressButton('Delete item');
    await screen.findByText('Delete Zirconia crown?');

    await pressButton('Delete');

    expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  });

  it('cannot be deleted once a case uses it', async () => {
    await openStoredItem({hasCases: true});

    await screen.findByText(/it can be deactivated but not deleted/);

    expect(screen.queryByRole('button', {name: 'Delete item'})).not.toBeOnTheScreen();
  });

  it('cannot be saved once the subscription lapses', async () => {
    await openStoredItem();

    await lapseSubscription(labOwner);

    await screen.findByText('Your plan has ended: view only.');
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });
});
