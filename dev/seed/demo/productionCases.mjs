import {getFullArchTeeth} from '../../../functions/domain/teeth.js';
import {drawBiteView, drawShadeView} from '../illustrations/frontalViews.mjs';
import {drawModelView, drawOcclusalView} from '../illustrations/occlusalViews.mjs';
import {getDateInDays, getDaysAgo, getMinutesAgo} from '../relativeDates.mjs';
import {ATELIER_ITEMS, NORTHLIGHT_ITEMS} from './catalogues.mjs';
import {HARBOUR_PATIENTS} from './harbourPatients.mjs';
import {ADA, CAMILLE, INES, KENJI, THEO} from './members.mjs';
import {buildAcceptanceEvents, buildEvent, buildMessage, buildUnreadMessage} from './planParts.mjs';

/** Accepted and delayed cases. */
export const PRODUCTION_CASES = [
  {
    caseId: 'delayed-bridge',
    patient: HARBOUR_PATIENTS.maria,
    lines: [
      {
        item: NORTHLIGHT_ITEMS.zirconiaBridge,
        teeth: [16, 15, 14],
        ponticTeeth: [15],
        shade: 'A2',
        materialDetail: 'Polished occlusal surfaces, glazed buccally',
        details: {cervicalShade: 'A3', margin: 'chamfer', ponticDesign: 'modifiedRidgeLap', occlusalContact: 'light'},
      },
      {item: NORTHLIGHT_ITEMS.zirconiaCrown, teeth: [36], shade: 'A3', details: {shortClearance: 'contactDentist'}},
    ],
    photoSvgs: [
      drawShadeView({shade: 'A2'}),
      drawOcclusalView({shade: 'A2', arch: 'upper', preparedTeeth: [14, 16], missingTeeth: [15]}),
      drawOcclusalView({shade: 'A3', arch: 'lower', preparedTeeth: [36]}),
    ],
    notes: 'She grinds at night. Please keep the pontic out of lateral excursions.',
    enclosures: ['impression', 'opposingModel', 'bite'],
    disinfected: true,
    sentAt: getDaysAgo(6, '09:12'),
    dueDate: getDateInDays(3),
    events: [
      ...buildAcceptanceEvents(KENJI, getDaysAgo(6, '11:40'), INES),
      buildMessage(INES, getDaysAgo(2, '10:05'), 'The bite record rocks a little. Do you have a photo in occlusion?'),
      buildEvent('message', ADA, getDaysAgo(2, '10:31'), {photoSvg: drawBiteView({shade: 'A2'})}),
      buildMessage(ADA, getDaysAgo(2, '10:32'), 'Here she is before the preparation. Go by this one.'),
      buildEvent('delayed', KENJI, getDaysAgo(1, '14:20'), {
        proposedDueDate: getDateInDays(7),
        reason: 'The framework cracked in sintering, so we are milling it again.',
      }),
      buildMessage(ADA, getDaysAgo(1, '15:02'), 'Thanks for telling me early. I have moved her appointment.'),
      buildEvent('message', INES, getMinutesAgo(42), {
        photoSvg: drawModelView({shade: 'A2', arch: 'upper', restoredTeeth: [14, 15, 16]}),
        isUnread: true,
      }),
      buildUnreadMessage(INES, getMinutesAgo(41), 'The new framework seats perfectly. Staining and glazing are next.'),
    ],
  },
  {
    caseId: 'due-tomorrow',
    patient: HARBOUR_PATIENTS.chloe,
    lines: [{item: NORTHLIGHT_ITEMS.zirconiaCrown, teeth: [47], shade: 'A3'}],
    scanReference: 'Scan 88213',
    sentAt: getDaysAgo(7, '14:25'),
    dueDate: getDateInDays(1),
    events: buildAcceptanceEvents(KENJI, getDaysAgo(7, '16:02'), INES),
  },
  {
    caseId: 'overdue-onlay',
    patient: HARBOUR_PATIENTS.erik,
    lines: [{item: NORTHLIGHT_ITEMS.onlay, teeth: [26], shade: 'A2', details: {proximalContact: 'tight'}}],
    sentAt: getDaysAgo(9, '10:48'),
    dueDate: getDateInDays(-1),
    events: [
      ...buildAcceptanceEvents(KENJI, getDaysAgo(9, '13:15'), INES),
      buildUnreadMessage(ADA, getMinutesAgo(95), 'Will this be on today’s courier? He is booked for tomorrow.'),
    ],
  },
  {
    caseId: 'amended-shade',
    patient: HARBOUR_PATIENTS.alexandra,
    lines: [
      {
        item: NORTHLIGHT_ITEMS.layeredBridge,
        teeth: [12, 11, 21, 22],
        ponticTeeth: [11, 21],
        shade: 'A3',
        details: {margin: 'shoulder', ponticDesign: 'ovate'},
      },
    ],
    sentAt: getDaysAgo(4, '11:30'),
    dueDate: getDateInDays(10),
    events: [
      ...buildAcceptanceEvents(KENJI, getDaysAgo(4, '15:10'), INES),
      buildEvent('amended', ADA, getMinutesAgo(150), {shade: 'A2'}),
    ],
  },
  {
    caseId: 'full-denture',
    patient: HARBOUR_PATIENTS.walter,
    lines: [
      {
        item: NORTHLIGHT_ITEMS.acrylicDenture,
        groupKind: 'arch',
        teeth: getFullArchTeeth('upper'),
        shade: 'A3.5',
        details: {gumShade: 'Light pink', tryIn: 'required'},
      },
    ],
    notes: 'Copy the tooth mould of the old denture. He likes the small midline gap.',
    enclosures: ['impression', 'bite', 'oldRestoration'],
    disinfected: true,
    sentAt: getDaysAgo(12, '08:50'),
    dueDate: getDateInDays(17),
    events: buildAcceptanceEvents(KENJI, getDaysAgo(12, '12:05'), THEO),
  },
  {
    caseId: 'implant-abutment',
    lab: CAMILLE.organization,
    patient: HARBOUR_PATIENTS.sam,
    lines: [
      {
        item: ATELIER_ITEMS.implantCrown,
        teeth: [24],
        shade: 'A2',
        details: {implantSystem: 'Straumann Bone Level', implantPlatform: 'RC 4.1', retention: 'screw'},
      },
      {item: ATELIER_ITEMS.customAbutment, teeth: [24], shade: 'N/A'},
    ],
    photoSvgs: [drawOcclusalView({shade: 'A2', arch: 'upper', missingTeeth: [24]})],
    enclosures: ['impression', 'implantParts'],
    disinfected: true,
    sentAt: getDaysAgo(3, '13:05'),
    dueDate: getDateInDays(6),
    events: [buildEvent('accepted', CAMILLE, getDaysAgo(2, '08:45'))],
  },
];
