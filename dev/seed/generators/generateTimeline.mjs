import {addWorkingDays} from '../../../functions/domain/dates.js';
import {getInstant} from '../relativeDates.mjs';

const CANCELLATION_PROBABILITY = 0.04;
const DELAY_PROBABILITY = 0.09;
const DELAY_REASONS = [
  'The furnace is being serviced.',
  'The blank in this shade is on back order.',
  'The margin was unclear, so we poured the model again.',
  'The first attempt did not pass our final check.',
];
const SHIPPING_NOTES = ['Morning courier', 'Afternoon courier', 'Collected by the practice', ''];

function generateInstant(faker, date, firstHour, lastHour) {
  return getInstant(date, `${faker.number.int({min: firstHour, max: lastHour})}:${faker.number.int(59)}`);
}

function generateProductionEvents(faker, {labOwner, employees, sentDate, dueDate, turnaroundDays}) {
  const actor = faker.helpers.arrayElement([labOwner, ...employees]);
  const acceptedAt = generateInstant(faker, sentDate, 15, 17);
  const isDelayed = faker.datatype.boolean(DELAY_PROBABILITY);
  const completedDate = isDelayed ? addWorkingDays(dueDate, 2) : addWorkingDays(sentDate, turnaroundDays);
  return [
    {type: 'accepted', actor: labOwner, at: acceptedAt},
    actor !== labOwner && {type: 'assigned', actor: labOwner, at: acceptedAt, assignee: actor},
    isDelayed && {
      type: 'delayed',
      actor,
      at: generateInstant(faker, addWorkingDays(sentDate, 2), 9, 16),
      proposedDueDate: completedDate,
      reason: faker.helpers.arrayElement(DELAY_REASONS),
    },
    {
      type: 'completed',
      actor,
      at: generateInstant(faker, completedDate, 9, 16),
      shippingNote: faker.helpers.arrayElement(SHIPPING_NOTES),
    },
  ].filter(Boolean);
}

/** Generates {sentAt, dueDate, events} from the send on sentDate to the case's closure, which may lie in the future. */
export function generateTimeline(faker, parameters) {
  const {dentist, sentDate, turnaroundDays} = parameters;
  const dueDate = addWorkingDays(sentDate, turnaroundDays + faker.number.int(3));
  const events = faker.datatype.boolean(CANCELLATION_PROBABILITY)
    ? [{type: 'cancelled', actor: dentist, at: generateInstant(faker, sentDate, 15, 17)}]
    : generateProductionEvents(faker, {...parameters, dueDate});
  return {sentAt: generateInstant(faker, sentDate, 8, 14), dueDate, events};
}
