import {DETAIL_FIELDS_BY_TYPE, pickDetails, SHADE_FIELDS} from '../../../functions/domain/designDetails';
import {generateId} from '../../utilities/generateId';
import {EMPTY_DETAILS, setServiceItem} from '../lines/lineEdits';

/** Builds a template, named after serviceItem, from the details of line that are not shades. */
export function buildTemplate(line, serviceItem) {
  const fieldNames = DETAIL_FIELDS_BY_TYPE[serviceItem.restorationType].filter(name => !SHADE_FIELDS.includes(name));
  return {
    id: generateId(),
    name: serviceItem.name,
    labId: serviceItem.labId,
    serviceItemId: serviceItem.id,
    materialDetail: line.materialDetail,
    details: pickDetails(line.details, fieldNames),
  };
}

/** Replaces the item and details of line with those of a template from useTemplates, and keeps every shade. */
export function applyTemplate(line, {serviceItem, materialDetail, details}) {
  return {
    ...setServiceItem(line, serviceItem),
    materialDetail,
    details: {...EMPTY_DETAILS, ...details, ...pickDetails(line.details, SHADE_FIELDS)},
  };
}
