import {INVITE_CODE_VALID_DAYS} from '../../../functions/domain/limits.js';
import {buildTemplateDocument} from '../documents/templateDocument.mjs';
import {getDaysAgo} from '../relativeDates.mjs';
import {NORTHLIGHT_ITEMS} from './catalogues.mjs';
import {ADA, KENJI} from './members.mjs';

function buildInviteCode(code, ageInDays) {
  const validity = {createdAt: getDaysAgo(ageInDays), expiresAt: getDaysAgo(ageInDays - INVITE_CODE_VALID_DAYS)};
  return ['inviteCodes', {id: code, labId: KENJI.organization.id, ...validity, redeemedBy: null}];
}

export const EXTRA_DOCUMENTS = [
  buildTemplateDocument(ADA, NORTHLIGHT_ITEMS.zirconiaCrown, {
    name: 'Posterior zirconia',
    materialDetail: 'Polished occlusal surface',
    details: {margin: 'chamfer', occlusalContact: 'light', proximalContact: 'normal'},
  }),
  buildTemplateDocument(ADA, NORTHLIGHT_ITEMS.emaxCrown, {
    name: 'Anterior E.max',
    materialDetail: 'Low translucency, cut back',
    details: {margin: 'shoulder'},
  }),
  buildTemplateDocument(ADA, NORTHLIGHT_ITEMS.implantCrown, {
    name: 'Screw-retained implant',
    details: {implantSystem: 'Straumann Bone Level', retention: 'screw'},
  }),
  buildInviteCode('TEAM4N7H', 1),
  buildInviteCode('W8QD3ZPF', 5),
];
