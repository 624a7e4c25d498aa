import {screen, waitFor} from '@testing-library/react-native';
import {
  createDentist,
  createEmployee,
  createLabOwner,
  lapseSubscription,
  renewSubscription,
} from '../../../test/support/accounts';
import {readDocument} from '../../../test/support/adminDocuments';
import {changeAppState} from '../../../test/support/appState';
import {enterText, pressButton, pressControl} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';
import {findSelectedTab, submitSignIn} from '../../../test/support/session';

async function launchUnsubscribed(storeMode = 'succeed') {
  const dentist = await createDentist({isSubscribed: false});
  const {device} = await launchApp({account: dentist});
  device.modes.store = storeMode;
  await screen.findByText('Choose your plan');
  return {dentist, device};
}

async function launchLapsed() {
  const dentist = await createDentist();
  await lapseSubscription(dentist);
  await launchApp({account: dentist});
  await screen.findByText('Your plan has ended');
}

describe('an account that never subscribed', () => {
  it('sees the offers with the yearly saving', async () => {
    await launchUnsubscribed();

    const [yearlyOffer, monthlyOffer] = await screen.findAllByRole('radio');

    expect(yearlyOffer).toHaveTextContent(/\$290\.00.*\$24\.17 a month.*Save 16%/);
    expect(monthlyOffer).toHaveTextContent(/\$29\.00/);
  });

  it('has no way into the app, even by link', async () => {
    await launchApp({account: await createLabOwner({isSubscribed: false}), path: 'catalogue'});

    await screen.findByRole('button', {name: 'Subscribe'});

    const buttonLabels = screen.getAllByRole('button').map(button => button.props.accessibilityLabel);
    expect(buttonLabels).toEqual(['Subscribe', 'Restore purchase', 'Profile', 'Sign out']);
  });

  it.each([
    [/Monthly/, 'cuspline.monthly'],
    [/Yearly/, 'cuspline.yearly'],
  ])('reaches Home by buying %s', async (offerName, productId) => {
    const {dentist} = await launchUnsubscribed();
    await pressControl('radio', offerName);

    await pressButton('Subscribe');

    await findSelectedTab('Home');
    expect(await readDocument(`subscriptions/${dentist.userId}`)).toMatchObject({active: true, productId});
  });

  it('is not offered Retry after cancelling a purchase', async () => {
    await launchUnsubscribed('cancel');

    await pressButton('Subscribe');

    await screen.findByText('Purchase cancelled. You were not charged.');
    expect(screen.queryByRole('button', {name: 'Retry'})).not.toBeOnTheScreen();
  });

  it('completes a failed purchase by Retry', async () => {
    const {device} = await launchUnsubscribed('fail');
    await pressButton('Subscribe');
    await screen.findByText('The purchase did not go through.');
    device.modes.store = 'succeed';

    await pressButton('Retry');

    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });

  it('loads the offers by Retry after the store failed to list them', async () => {
    const {services} = await launchApp();
    jest.spyOn(services.subscriptionService, 'getOffers').mockRejectedValueOnce(new Error('Store request failed'));
    await submitSignIn(await createDentist({isSubscribed: false}));
    await screen.findByText('The plans could not be loaded.');

    await pressButton('Retry');

    expect(await screen.findByRole('button', {name: 'Subscribe'})).toBeOnTheScreen();
  });

  it('is told that there is nothing to restore', async () => {
    await launchUnsubscribed();

    await pressButton('Restore purchase');

    expect(await screen.findByText('There is no active plan to restore for this account.')).toBeOnTheScreen();
  });

  it('cannot buy when no store is connected', async () => {
    await launchUnsubscribed('unconnected');

    await screen.findByText('No store is connected');

    expect(screen.queryByRole('button', {name: 'Subscribe'})).not.toBeOnTheScreen();
  });

  it('reaches Home when the operator grants a subscription', async () => {
    const {dentist} = await launchUnsubscribed('unconnected');

    await renewSubscription(dentist);

    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });
});

describe('a lapsed account', () => {
  it('can continue read-only', async () => {
    await launchLapsed();

    await pressButton('Continue read-only');

    expect(await screen.findByText('Your plan has ended: view only.')).toBeOnTheScreen();
  });

  it('reaches Home by renewing on the Paywall', async () => {
    await launchLapsed();

    await pressButton('Renew plan');

    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });

  it('returns to its open form, editable again, by renewing inside the app', async () => {
    const labOwner = await createLabOwner();
    await launchApp({account: labOwner, path: 'catalogue/new'});
    await enterText('Name', 'Zirconia crown');
    await lapseSubscription(labOwner);
    await pressButton('Renew');

    await pressButton('Renew plan');

    await screen.findByRole('button', {name: 'Save', disabled: false});
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zirconia crown');
  });

  it('makes its employees read-only without offering them the Paywall', async () => {
    const labOwner = await createLabOwner();
    await lapseSubscription(labOwner);

    await launchApp({account: await createEmployee(labOwner), path: 'subscription'});

    await screen.findByText(/Ask the owner to renew it/);
    expect(screen.queryByRole('button', {name: /Renew/})).not.toBeOnTheScreen();
  });
});

describe('returning from the background', () => {
  it('rechecks the subscription', async () => {
    const {services} = await launchApp({account: await createDentist()});
    await findSelectedTab('Home');
    const currentSpy = jest.spyOn(services.subscriptionService, 'current');

    await changeAppState('active');

    await waitFor(() => expect(currentSpy).toHaveBeenCalledTimes(1));
  });
});
