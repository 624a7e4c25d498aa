import {buildStoredNotification} from '../../../test/support/notifications';
import {createLocalization} from '../../strings/localization';
import {describeNotification} from '../describeNotification';

const {strings, formatters} = createLocalization('en');

it.each([
  ['sent', {}, 'New case from Northlight Lab', undefined],
  ['cancelled', {}, 'Northlight Lab cancelled a case', undefined],
  ['amended', {}, 'Kenji Mori amended a prescription', undefined],
  ['accepted', {}, 'Northlight Lab accepted your case', undefined],
  ['completed', {}, 'Northlight Lab completed your case', undefined],
  ['amendmentAcknowledged', {}, 'Northlight Lab acknowledged your amendment', undefined],
  [
    'delayed',
    {proposedDueDate: '2020-01-22', reason: 'Furnace repair'},
    'Northlight Lab delayed your case to Jan 22, 2020',
    'Furnace repair',
  ],
  ['declined', {reason: 'No capacity'}, 'Northlight Lab cannot take your case', 'No capacity'],
  [
    'priceChanged',
    {estimatedTotalPrice: 12000, totalPrice: 13050, currency: 'USD'},
    'The total changed to $130.50',
    expect.stringContaining('Your estimate was $120.00.'),
  ],
  ['assigned', {}, 'Kenji Mori assigned you a case', undefined],
  ['accountDeleted', {}, 'Northlight Lab closed its account', 'Contact them directly about this case.'],
])('describes the type %s', (type, parameters, title, detail) => {
  const description = describeNotification(buildStoredNotification({type, parameters}), strings, formatters);

  expect(description).toEqual({
    title,
    detail,
    caseLabel: 'Maria Santos · #1042',
    icon: expect.any(String),
    tone: expect.any(String),
  });
});
