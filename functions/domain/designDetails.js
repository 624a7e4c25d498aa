import * as z from 'zod';
import {buildOptionalTextSchema} from './fields.js';
import {MAX_NAME_LENGTH, MAX_SHADE_LENGTH} from './limits.js';

/** The stored shade of work that has none, such as metal or a night guard. */
export const NO_SHADE = 'N/A';

export const TOOTH_SHADE_FIELDS = ['cervicalShade', 'incisalShade', 'stumpShade'];
export const SHADE_FIELDS = [...TOOTH_SHADE_FIELDS, 'gumShade'];

/** The allowed values of each enumerated design detail. */
export const DETAIL_OPTIONS = {
  margin: ['chamfer', 'shoulder', 'featherEdge', 'metalCollar'],
  occlusalContact: ['full', 'light', 'out'],
  proximalContact: ['light', 'normal', 'tight'],
  shortClearance: ['contactDentist', 'adjustOpposing', 'reductionCoping'],
  ponticDesign: ['modifiedRidgeLap', 'ovate', 'hygienic', 'ridgeLap'],
  retention: ['screw', 'cement'],
  tryIn: ['required', 'notRequired'],
};

const PREPARATION_FIELDS = ['margin', 'occlusalContact', 'proximalContact', 'shortClearance'];

export const DETAIL_FIELDS_BY_TYPE = {
  crown: [...TOOTH_SHADE_FIELDS, ...PREPARATION_FIELDS],
  bridge: [...TOOTH_SHADE_FIELDS, ...PREPARATION_FIELDS, 'ponticDesign'],
  veneer: TOOTH_SHADE_FIELDS,
  inlay_onlay: [...TOOTH_SHADE_FIELDS, ...PREPARATION_FIELDS],
  implant_crown: [...TOOTH_SHADE_FIELDS, 'implantSystem', 'implantPlatform', 'retention'],
  denture: ['gumShade', 'tryIn'],
  other: [],
};

/** Returns the details that are set and whose names are in fieldNames. */
export function pickDetails(details, fieldNames) {
  return Object.fromEntries(fieldNames.filter(name => details[name]).map(name => [name, details[name]]));
}

export const detailsSchema = z
  .strictObject({
    ...Object.fromEntries(SHADE_FIELDS.map(name => [name, buildOptionalTextSchema(MAX_SHADE_LENGTH)])),
    ...Object.fromEntries(Object.entries(DETAIL_OPTIONS).map(([name, values]) => [name, z.enum(values).nullish()])),
    implantSystem: buildOptionalTextSchema(MAX_NAME_LENGTH),
    implantPlatform: buildOptionalTextSchema(MAX_NAME_LENGTH),
  })
  .nullish()
  .transform(details => pickDetails(details, Object.keys(details ?? {})));
