import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {formatCode} from '../../../functions/domain/codes';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {createDentist, createLabOwner} from '../../../test/support/accounts';
import {updateDocument} from '../../../test/support/adminDocuments';
import {createLabLink, createServiceItem} from '../../../test/support/fixtures';
import {enterText, pressButton} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';

let dentist;

beforeEach(async () => {
  dentist = await createDentist();
});

async function createConnectedLab(organizationFields) {
  const labOwner = await createLabOwner();
  await updateDocument(`organizations/${labOwner.orgId}`, organizationFields);
  await createLabLink(dentist, labOwner);
  return labOwner;
}

async function enterConnectCode(text) {
  await launchApp({account: dentist, path: 'labs/connect'});
  await enterText('Connect code', text);
}

function openLab({orgId}) {
  return launchApp({account: dentist, path: `labs/${orgId}`});
}

describe('connecting a lab', () => {
  it('accepts a code in lower case, with a hyphen and spaces', async () => {
    const {connectCode} = await createLabOwner();
    await enterConnectCode(` ${formatCode(connectCode).toLowerCase()} `);

    await pressButton('Connect');

    expect(await screen.findByText('Northlight Lab')).toBeOnTheScreen();
  });

  it.each([
    ['0000-0000', 'No lab has this code. Check it and try again.'],
    ['K7NW', 'A code has 8 letters and digits.'],
  ])('flags and keeps the code %s', async (text, expectedMessage) => {
    await enterConnectCode(text);

    await pressButton('Connect');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toHaveProp('aria-invalid', true);
  });

  it('says that it needs a connection', async () => {
    await enterConnectCode('K7NW4RTH');
    setIsConnected(false);
    await screen.findByText(/^You are offline/);

    await pressButton('Connect');

    expect(await screen.findByText('You are offline. This needs a connection.')).toBeOnTheScreen();
  });
});

describe('the lab list', () => {
  it('starts with the most recently used lab', async () => {
    await createConnectedLab({name: 'Alder Lab'});
    const usedLab = await createConnectedLab({name: 'Birch Lab'});
    await createConnectedLab({name: 'Cedar Lab'});
    await updateDocument(`labLinks/${dentist.orgId}_${usedLab.orgId}`, {lastSentAt: new Date()});

    await launchApp({account: dentist, path: 'labs'});

    const labNames = await screen.findAllByText(/^\w+ Lab$/);
    expect(labNames.map(name => name.props.children)).toEqual(['Birch Lab', 'Cedar Lab', 'Alder Lab']);
  });

  it('hides a deleted lab', async () => {
    await createConnectedLab({deletedAt: new Date()});

    await launchApp({account: dentist, path: 'labs'});

    expect(await screen.findByText('No labs yet')).toBeOnTheScreen();
  });
});

describe('a lab’s screen', () => {
  it('shows prices in the lab’s currency', async () => {
    const labOwner = await createConnectedLab({currency: 'JPY'});
    await createServiceItem(labOwner, {unitPrice: 12000});

    await openLab(labOwner);

    expect(await screen.findByText('¥12,000')).toBeOnTheScreen();
  });

  it('dials the lab’s phone number', async () => {
    await openLab(await createConnectedLab({phone: '+1 415 555 0142'}));
    Linking.openURL.mockResolvedValueOnce();

    await pressButton(/555 0142/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+14155550142');
  });

  it('says when the device has no dialler', async () => {
    await openLab(await createConnectedLab({phone: '555 0142'}));
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:5550142'));

    await pressButton(/555 0142/);

    expect(await screen.findByText('This device cannot make calls.')).toBeOnTheScreen();
  });

  it('is unavailable for a lab that is not connected', async () => {
    await openLab(await createLabOwner());

    expect(await screen.findByText('This does not exist, or you do not have access to it.')).toBeOnTheScreen();
  });
});
