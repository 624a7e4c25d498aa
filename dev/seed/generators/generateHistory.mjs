import {addWorkingDays, getLocalDate} from '../../../functions/domain/dates.js';
import {REMAKE_REASONS} from '../../../functions/domain/prescription.js';
import {getDateInDays, getDaysAgo, TIME_ZONE} from '../relativeDates.mjs';
import {generateLine} from './generateLine.mjs';
import {generateTimeline} from './generateTimeline.mjs';

const MIN_DAY_COUNT = 30;
const OPEN_CASE_DAY_COUNT = 10;
const REMAKE_PROBABILITY = 0.04;
// An exponent above 1 makes recent days busier, so that the revenue chart shows growth.
const GROWTH_EXPONENT = 1.2;

function generateOrder(faker, {dentists, patients, serviceItems}, dayCount) {
  const patient = faker.helpers.arrayElement(patients);
  const ageInDays = Math.ceil(faker.number.float() ** GROWTH_EXPONENT * dayCount);
  return {
    patient,
    dentist: dentists.find(({organization}) => organization.id === patient.practiceId),
    lines: [generateLine(faker, serviceItems)],
    sentDate: addWorkingDays(getDateInDays(-ageInDays), 1),
  };
}

function generateRemakeOrder(faker, {caseId, patient, dentist, lines, events}) {
  const sentDate = addWorkingDays(getLocalDate(events.at(-1).at, TIME_ZONE), 3);
  return {patient, dentist, lines, sentDate, remakeOf: {caseId, reason: faker.helpers.arrayElement(REMAKE_REASONS)}};
}

function generatePlan(faker, {labOwner, employees = []}, order) {
  const {turnaroundDays} = order.lines[0].item;
  return {
    ...order,
    ...generateTimeline(faker, {...order, labOwner, employees, turnaroundDays}),
    caseId: faker.string.uuid(),
    lab: labOwner.organization,
    enclosures: ['impression', 'opposingModel', 'bite'],
    disinfected: true,
  };
}

function generateClosedPlans(faker, options, cutoff) {
  const plans = [];
  while (plans.length < options.closedCaseCount) {
    const previousPlan = plans.at(-1);
    const isRemake = previousPlan?.events.at(-1).type === 'completed' && faker.datatype.boolean(REMAKE_PROBABILITY);
    const order = isRemake ? generateRemakeOrder(faker, previousPlan) : generateOrder(faker, options, options.dayCount);
    const plan = generatePlan(faker, options, order);
    if (plan.events.at(-1).at < cutoff) {
      plans.push(plan);
    }
  }
  return plans;
}

function generateOpenPlans(faker, options, cutoff) {
  const plans = [];
  while (plans.length < options.openCaseCount) {
    const plan = generatePlan(
      faker,
      options,
      generateOrder(faker, options, options.idleDayCount + OPEN_CASE_DAY_COUNT),
    );
    if (plan.sentAt < cutoff && plan.events.at(-1).at >= cutoff) {
      plans.push({...plan, events: plan.events.filter(event => event.at < cutoff)});
    }
  }
  return plans;
}

/**
 * Generates the case plans of one lab over the last dayCount days, with nothing in the last idleDayCount.
 *
 * options is {labOwner, serviceItems, dentists, patients, closedCaseCount, openCaseCount}, and optionally employees,
 * dayCount and idleDayCount. Each practice's share of the cases follows its share of patients.
 */
export function generateHistory(faker, {dayCount = 365, idleDayCount = 0, ...labOptions}) {
  if (dayCount - idleDayCount < MIN_DAY_COUNT) {
    throw new RangeError(`dayCount must exceed idleDayCount ${idleDayCount} by ${MIN_DAY_COUNT}, received ${dayCount}`);
  }
  const options = {...labOptions, dayCount, idleDayCount};
  const cutoff = getDaysAgo(idleDayCount, '00:00');
  return [...generateClosedPlans(faker, options, cutoff), ...generateOpenPlans(faker, options, cutoff)];
}
