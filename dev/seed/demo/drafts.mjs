import {drawOcclusalView} from '../illustrations/occlusalViews.mjs';
import {getDateInDays, getDaysAgo, getMinutesAgo} from '../relativeDates.mjs';
import {NORTHLIGHT_ITEMS} from './catalogues.mjs';
import {HARBOUR_PATIENTS} from './harbourPatients.mjs';

export const DRAFTS = [
  {
    caseId: 'draft-complete',
    patient: HARBOUR_PATIENTS.amara,
    lines: [{item: NORTHLIGHT_ITEMS.emaxCrown, teeth: [25], shade: 'A1'}],
    photoSvgs: [drawOcclusalView({shade: 'A1', arch: 'upper', preparedTeeth: [25]})],
    notes: 'Root-treated, with a fibre post and a composite core.',
    dueDate: getDateInDays(14),
    savedAt: getMinutesAgo(15),
  },
  {caseId: 'draft-teeth-only', patient: HARBOUR_PATIENTS.erik, lines: [{teeth: [46]}], savedAt: getDaysAgo(1, '17:20')},
];
