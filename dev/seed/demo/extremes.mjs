import {MAX_PHOTO_COUNT} from '../../../functions/domain/limits.js';
import {getToothSpan} from '../../../functions/domain/teeth.js';
import {buildCatalogue} from '../buildCatalogue.mjs';
import {buildOwner} from '../buildOwner.mjs';
import {buildTemplateDocument} from '../documents/templateDocument.mjs';
import {drawBiteView} from '../illustrations/frontalViews.mjs';
import {getDateInDays, getDaysAgo, getMinutesAgo} from '../relativeDates.mjs';
import {buildEvent, buildPatient, buildUnreadMessage} from './planParts.mjs';

const DENTIST = buildOwner(
  {
    userId: 'extreme-dentist',
    email: 'extreme@dentist.example',
    role: 'dentist',
    displayName: 'Dr Maximiliana Featherstonehaugh-Oyelaran van der Westhuizen',
  },
  {id: 'extreme-practice', name: 'Greater Peninsula Prosthodontic and Implant Dentistry Centre'},
);
const LAB_OWNER = buildOwner(
  {
    userId: 'extreme-technician',
    email: 'extreme@lab.example',
    role: 'technician',
    displayName: 'Bartholomew Konstantinopoulos-Abernathy de Villeneuve Junior',
  },
  {id: 'extreme-lab', name: 'International Reconstructive Dental Ceramics Laboratories Co', connectCode: 'WWMM8WMW'},
);
const ITEM = {
  ...buildCatalogue(LAB_OWNER.organization, 500).layeredCrown,
  name: 'Hand-layered high-translucency zirconia crown, characterised',
};
const PATIENT = buildPatient(
  'Anastasia Guadalupe Wolfeschlegelstein-Ramanathan dos Santos',
  1951,
  'FULL-MOUTH-2291-0047',
  DENTIST,
);
const PLAN = {
  dentist: DENTIST,
  lab: LAB_OWNER.organization,
  patient: PATIENT,
  lines: [{item: ITEM, teeth: [...getToothSpan(18, 28), ...getToothSpan(48, 38)], shade: 'A3.5'}],
  notes: 'Open the vertical dimension by 2 mm, and copy the guidance of the provisionals. '.repeat(4),
  dueDate: getDateInDays(30),
};

/** A practice and its lab with 60-character names, 32 teeth, 20 photos and seven-digit totals. */
export const EXTREME_BUSINESS = {
  members: [DENTIST, LAB_OWNER],
  serviceItems: [ITEM],
  patients: [PATIENT],
  casePlans: [
    {
      ...PLAN,
      caseId: 'extreme-sent',
      photoSvgs: Array(MAX_PHOTO_COUNT).fill(drawBiteView({shade: 'A3'})),
      sentAt: getMinutesAgo(90),
      events: [
        buildUnreadMessage(
          LAB_OWNER,
          getMinutesAgo(30),
          `The design is at https://lab.example/${'0123456789'.repeat(8)}`,
        ),
      ],
    },
    {
      ...PLAN,
      caseId: 'extreme-completed',
      sentAt: getDaysAgo(20, '09:00'),
      events: [
        buildEvent('accepted', LAB_OWNER, getDaysAgo(19, '09:00')),
        buildEvent('completed', LAB_OWNER, getMinutesAgo(10)),
      ],
    },
  ],
  draftPlans: [{...PLAN, caseId: 'extreme-draft', savedAt: getMinutesAgo(5)}],
  extraDocuments: [
    buildTemplateDocument(DENTIST, ITEM, {name: 'Full-mouth rehabilitation at an increased vertical dimension'}),
  ],
};
