import {TOOTH_SHADE_FIELDS} from '../../functions/domain/designDetails';
import {getDetailFields} from './describeLine';

/** The body zone is the line's own shade; the other zones are design details. */
export const BODY_ZONE = 'shade';
export const SHADE_ZONES = ['cervicalShade', BODY_ZONE, 'incisalShade', 'stumpShade'];

export function canHaveZones(restorationType) {
  return getDetailFields(restorationType).some(field => TOOTH_SHADE_FIELDS.includes(field));
}

export function hasZoneShades(details) {
  return TOOTH_SHADE_FIELDS.some(field => details?.[field]);
}
