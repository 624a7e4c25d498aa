import {INVITE_CODE_VALID_DAYS} from '../../../functions/domain/limits.js';
import {getDaysAgo} from '../relativeDates.mjs';
import {NORTHLIGHT_ITEMS} from './catalogues.mjs';
import {ADA, KENJI} from './members.mjs';

function buildTemplate(name, item, materialDetail, details) {
  const template = {name, labId: item.labId, serviceItemId: item.id, materialDetail, details};
  return [`users/${ADA.userId}/templates`, {id: item.id, ...template, createdAt: getDaysAgo(60)}];
}

function buildInviteCode(code, ageInDays) {
  const validity = {createdAt: getDaysAgo(ageInDays), expiresAt: getDaysAgo(ageInDays - INVITE_CODE_VALID_DAYS)};
  return ['inviteCodes', {id: code, labId: KENJI.organization.id, ...validity, redeemedBy: null}];
}

export const EXTRA_DOCUMENTS = [
  buildTemplate('Posterior zirconia', NORTHLIGHT_ITEMS.zirconiaCrown, 'Polished occlusal surface', {
    margin: 'chamfer',
    occlusalContact: 'light',
    proximalContact: 'normal',
  }),
  buildTemplate('Anterior E.max', NORTHLIGHT_ITEMS.emaxCrown, 'Low translucency, cut back', {margin: 'shoulder'}),
  buildTemplate('Screw-retained implant', NORTHLIGHT_ITEMS.implantCrown, '', {
    implantSystem: 'Straumann Bone Level',
    retention: 'screw',
  }),
  buildInviteCode('TEAM4N7H', 1),
  buildInviteCode('W8QD3ZPF', 5),
];
