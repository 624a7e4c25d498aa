import {getToothSpan} from '../../../functions/domain/teeth.js';
import {drawBiteView, drawShadeView} from '../illustrations/frontalViews.mjs';
import {getDateInDays, getDaysAgo, getMinutesAgo} from '../relativeDates.mjs';
import {NORTHLIGHT_ITEMS, SUMMIT_ITEMS} from './catalogues.mjs';
import {HARBOUR_PATIENTS} from './harbourPatients.mjs';
import {ADA, KENJI, LAPSED_LAB_OWNER, TOMAS} from './members.mjs';
import {buildEvent, buildMessage, buildPatient, buildUnreadMessage} from './planParts.mjs';

/** Cases that wait for the lab. */
export const SENT_CASES = [
  {
    caseId: 'sent-veneers',
    patient: HARBOUR_PATIENTS.liam,
    lines: [
      {
        item: NORTHLIGHT_ITEMS.veneer,
        teeth: getToothSpan(13, 23),
        shade: 'B1',
        materialDetail: 'Medium translucency, with a cut-back incisal third',
        details: {cervicalShade: 'A1', incisalShade: 'BL4', stumpShade: 'ND2'},
      },
    ],
    photoSvgs: [drawBiteView({shade: 'B1'}), drawShadeView({shade: 'B1'})],
    notes: 'Follow the approved mock-up. Soft line angles and light surface texture.',
    scanReference: 'Scan 88341',
    sentAt: getMinutesAgo(65),
    dueDate: getDateInDays(11),
    events: [buildUnreadMessage(ADA, getMinutesAgo(60), 'He can come by for a custom shade match if that helps.')],
  },
  {
    caseId: 'primary-crown',
    patient: HARBOUR_PATIENTS.mateo,
    lines: [{item: NORTHLIGHT_ITEMS.zirconiaCrown, teeth: [55], shade: 'A1'}],
    sentAt: getDaysAgo(1, '16:10'),
    dueDate: getDateInDays(12),
  },
  {
    caseId: 'declined-partial',
    patient: HARBOUR_PATIENTS.walter,
    lines: [{item: NORTHLIGHT_ITEMS.metalPartial, teeth: [46, 45, 35, 36, 37], shade: 'A3.5'}],
    sentAt: getDaysAgo(2, '15:35'),
    dueDate: getDateInDays(14),
    events: [
      buildEvent('declined', KENJI, getDaysAgo(1, '13:05'), {
        reason: 'A cast framework takes us five weeks, so we cannot meet this date.',
      }),
    ],
  },
  {
    caseId: 'remake-crown',
    patient: HARBOUR_PATIENTS.yuki,
    remakeOf: {caseId: 'remade-crown', reason: 'shade'},
    lines: [{item: NORTHLIGHT_ITEMS.layeredCrown, teeth: [12], shade: 'A1'}],
    notes: 'The fit is good, but it looks too warm beside the central incisor in daylight.',
    enclosures: ['oldRestoration'],
    disinfected: true,
    sentAt: getDaysAgo(1, '11:20'),
    dueDate: getDateInDays(13),
  },
  {
    caseId: 'sent-implant',
    dentist: TOMAS,
    patient: buildPatient('Noor Haddad', 1972, 'E-310', TOMAS),
    lines: [
      {
        item: NORTHLIGHT_ITEMS.implantCrown,
        teeth: [46],
        shade: 'A3',
        details: {implantSystem: 'NobelActive', implantPlatform: 'RP 4.3', retention: 'screw'},
      },
    ],
    sentAt: getMinutesAgo(25),
    dueDate: getDateInDays(12),
  },
  {
    caseId: 'lapsed-lab-sent',
    dentist: TOMAS,
    lab: LAPSED_LAB_OWNER.organization,
    patient: buildPatient('Oskar Nilsson', 1964, 'E-274', TOMAS),
    lines: [{item: SUMMIT_ITEMS.emaxCrown, teeth: [25], shade: 'A2'}],
    sentAt: getDaysAgo(4, '16:40'),
    dueDate: getDateInDays(6),
    events: [buildMessage(TOMAS, getDaysAgo(4, '16:44'), 'The impression goes out with tomorrow’s courier.')],
  },
];
