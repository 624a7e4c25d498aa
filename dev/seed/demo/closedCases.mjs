import {getFullArchTeeth} from '../../../functions/domain/teeth.js';
import {drawShadeView} from '../illustrations/frontalViews.mjs';
import {getDateInDays, getDaysAgo, getMinutesAgo} from '../relativeDates.mjs';
import {NORTHLIGHT_ITEMS} from './catalogues.mjs';
import {HARBOUR_PATIENTS} from './harbourPatients.mjs';
import {ADA, INES, KENJI, LAPSED_DENTIST, THEO} from './members.mjs';
import {buildAcceptanceEvents, buildEvent, buildMessage, buildPatient, buildUnreadMessage} from './planParts.mjs';

/** Completed and cancelled cases. */
export const CLOSED_CASES = [
  {
    caseId: 'completed-crown',
    patient: HARBOUR_PATIENTS.priya,
    lines: [{item: NORTHLIGHT_ITEMS.emaxCrown, teeth: [21], shade: 'A2', details: {stumpShade: 'ND3'}}],
    photoSvgs: [drawShadeView({shade: 'A1', preparedTeeth: [21]})],
    sentAt: getDaysAgo(8, '09:40'),
    dueDate: getDateInDays(1),
    events: [
      ...buildAcceptanceEvents(KENJI, getDaysAgo(8, '10:55'), INES),
      buildEvent('amended', ADA, getDaysAgo(7, '08:30'), {
        shade: 'A1',
        acknowledgement: {actor: INES, at: getDaysAgo(7, '09:05')},
      }),
      buildEvent('completed', INES, getMinutesAgo(200), {shippingNote: 'Bay Courier, tracking 4471 0923'}),
      buildUnreadMessage(INES, getMinutesAgo(198), 'On its way. It is already etched, so it only needs silane.'),
    ],
  },
  {
    caseId: 'remade-crown',
    patient: HARBOUR_PATIENTS.yuki,
    lines: [{item: NORTHLIGHT_ITEMS.layeredCrown, teeth: [12], shade: 'A2'}],
    sentAt: getDaysAgo(16, '10:15'),
    dueDate: getDateInDays(-6),
    events: [
      ...buildAcceptanceEvents(KENJI, getDaysAgo(16, '14:00'), THEO),
      buildEvent('completed', THEO, getDaysAgo(7, '15:30')),
    ],
  },
  {
    caseId: 'cancelled-guard',
    patient: HARBOUR_PATIENTS.maria,
    lines: [{item: NORTHLIGHT_ITEMS.nightGuard, groupKind: 'arch', teeth: getFullArchTeeth('upper'), shade: 'N/A'}],
    sentAt: getDaysAgo(14, '09:20'),
    dueDate: getDateInDays(-7),
    events: [
      buildMessage(ADA, getDaysAgo(14, '11:02'), 'Cancelling for now. We will make the guard once her bridge is in.'),
      buildEvent('cancelled', ADA, getDaysAgo(14, '11:03')),
    ],
  },
  {
    caseId: 'read-only-chat',
    patient: HARBOUR_PATIENTS.maria,
    lines: [{item: NORTHLIGHT_ITEMS.inlay, teeth: [45], shade: 'A2'}],
    sentAt: getDaysAgo(84, '13:45'),
    dueDate: getDateInDays(-76),
    events: [
      buildEvent('accepted', KENJI, getDaysAgo(84, '16:20')),
      buildEvent('completed', KENJI, getDaysAgo(77, '11:10'), {shippingNote: 'Morning courier'}),
      buildMessage(ADA, getDaysAgo(73, '12:15'), 'Seated with no adjustment. Thank you!'),
      buildMessage(KENJI, getDaysAgo(73, '12:40'), 'Glad to hear it.'),
    ],
  },
  {
    caseId: 'lapsed-dentist-completed',
    dentist: LAPSED_DENTIST,
    patient: buildPatient('Rosa Marchetti', 1961, 'O-118', LAPSED_DENTIST),
    lines: [{item: NORTHLIGHT_ITEMS.zirconiaCrown, teeth: [37], shade: 'A3'}],
    sentAt: getDaysAgo(13, '10:05'),
    dueDate: getDateInDays(-4),
    events: [
      buildEvent('accepted', KENJI, getDaysAgo(13, '12:30')),
      buildMessage(KENJI, getDaysAgo(10, '09:15'), 'Clearance is tight distally. May we adjust the opposing cusp?'),
      buildMessage(LAPSED_DENTIST, getDaysAgo(10, '09:50'), 'Yes. Please mark it on the model.'),
      buildEvent('completed', KENJI, getDaysAgo(6, '14:10')),
    ],
  },
];
