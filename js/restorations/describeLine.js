import {DETAIL_FIELDS_BY_TYPE, DETAIL_OPTIONS, NO_SHADE} from '../../functions/domain/designDetails';

export function formatShade(shade, strings) {
  return shade === NO_SHADE ? strings.restorations.noShade : shade;
}

/** A bridge without pontics is named as splinted, since its teeth alone would read as separate restorations. */
export function formatPontics({groupKind, ponticTeeth}, strings, formatToothNumbers) {
  if (ponticTeeth.length > 0) {
    return strings.restorations.pontics(ponticTeeth.length, formatToothNumbers(ponticTeeth));
  }
  return groupKind === 'bridge' ? strings.restorations.splinted : '';
}

function formatFieldValue(field, value, strings) {
  if (!value) {
    return strings.restorations.notSet;
  }
  if (field in DETAIL_OPTIONS) {
    return strings.restorations.options[field][value];
  }
  return field === 'shade' ? formatShade(value, strings) : value;
}

/** Returns [{field, label, value}] for each of fields that is set in values. */
export function describeFields(fields, values, strings) {
  return fields
    .filter(field => values[field])
    .map(field => ({
      field,
      label: strings.restorations.fields[field],
      value: formatFieldValue(field, values[field], strings),
    }));
}

/** restorationType is undefined until a draft line has an item. */
export function getDetailFields(restorationType) {
  return DETAIL_FIELDS_BY_TYPE[restorationType] ?? [];
}

/** Describes the material, material details and design details of a line. A line summary has none. */
export function describeDetails({restorationType, material, materialDetail, details}, strings) {
  const fields = ['material', 'materialDetail', ...getDetailFields(restorationType)];
  return describeFields(fields, {material, materialDetail, ...details}, strings);
}

/** Describes one change of an amendment. */
export function describeChange({field, oldValue, newValue}, strings) {
  return {
    label: strings.restorations.fields[field],
    oldValue: formatFieldValue(field, oldValue, strings),
    newValue: formatFieldValue(field, newValue, strings),
  };
}
