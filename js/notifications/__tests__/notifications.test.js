import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {readCollection} from '../../../test/support/adminDocuments';
import {createScenario, createSentCase, transitionCase} from '../../../test/support/fixtures';
import {pressButton} from '../../../test/support/interactions';
import {scrollToRow} from '../../../test/support/lists';
import {createNotification, createNotifications} from '../../../test/support/notifications';
import {launchApp} from '../../../test/support/phoneApp';

const LONG_AGO = new Date('2020-01-01');

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

function readUnreadNotifications({userId}) {
  return readCollection(`users/${userId}/notifications`, ['readAt', '==', null]);
}

describe('the bell', () => {
  it.each([2, 8])('counts %i unread notifications', async unreadCount => {
    await createNotifications(scenario.dentist, unreadCount);
    await createNotification(scenario.dentist, {readAt: new Date()});

    await launchApp({account: scenario.dentist});

    expect(await screen.findByRole('button', {name: `Notifications · ${unreadCount} unread`})).toBeOnTheScreen();
  });

  it('opens the empty list', async () => {
    await launchApp({account: scenario.dentist});

    await pressButton('Notifications');

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('opens a row’s case and marks the row read', async () => {
    await createSentCase(scenario, {notes: 'Light contacts'});
    await launchApp({account: scenario.labOwner, path: 'notifications'});

    await pressButton(/^Unread · New case from Harbour Dental/);

    expect(await screen.findByText('Light contacts')).toBeOnTheScreen();
    await waitFor(async () => expect(await readUnreadNotifications(scenario.labOwner)).toEqual([]));
  });

  it('recounts when the oldest of many unread rows is opened', async () => {
    await createNotifications(scenario.dentist, 6);
    await createNotification(scenario.dentist, {patientName: 'Liam Novak', createdAt: LONG_AGO});
    await launchApp({account: scenario.dentist, path: 'notifications'});
    await screen.findByText('7 unread');

    await pressButton(/Liam Novak/);
    await pressButton('Back');

    expect(await screen.findByText('6 unread')).toBeOnTheScreen();
  });

  it('loads the next page at its end', async () => {
    await createNotifications(scenario.dentist, 30);
    await createNotification(scenario.dentist, {patientName: 'Liam Novak', createdAt: LONG_AGO});
    await launchApp({account: scenario.dentist, path: 'notifications'});
    await screen.findAllByText('Maria Santos · #1042');

    await scrollToRow(22);

    expect(await screen.findByText('Liam Novak · #1042')).toBeOnTheScreen();
  });

  it('marks all as read, beyond the loaded page', async () => {
    await createNotifications(scenario.dentist, 32);
    await launchApp({account: scenario.dentist, path: 'notifications'});

    await pressButton('Mark all as read');

    await waitFor(async () => expect(await readUnreadNotifications(scenario.dentist)).toEqual([]));
    await waitFor(() => expect(screen.queryByText('Mark all as read')).not.toBeOnTheScreen());
  });
});

describe('the banner', () => {
  it('opens the case of a notification that arrives while the app is open', async () => {
    const labCase = await createSentCase(scenario, {notes: 'Light contacts'});
    await createNotification(scenario.dentist, {type: 'completed'});
    await launchApp({account: scenario.dentist});
    await screen.findByRole('button', {name: 'Notifications · 1 unread'});
    await transitionCase(scenario.labOwner, labCase, 'accepted');

    await pressButton(/Northlight Lab accepted your case/);

    expect(await screen.findByText('Light contacts')).toBeOnTheScreen();
    expect(screen.queryByText('Northlight Lab accepted your case')).not.toBeOnTheScreen();
  });

  it('announces only the notifications that arrive after the start', async () => {
    await createNotifications(scenario.dentist, 6);
    await launchApp({account: scenario.dentist});
    await screen.findByRole('button', {name: 'Notifications · 6 unread'});

    await createNotification(scenario.dentist, {type: 'completed'});

    await screen.findByRole('button', {name: 'Notifications · 7 unread'});
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Northlight Lab completed your case · Maria Santos · #1042'],
    ]);
  });
});
