/** Pairs each of values with its entry in labelsByValue, as TileField and SegmentedControl expect. */
export function buildOptions(values, labelsByValue) {
  return values.map(value => ({value, label: labelsByValue[value]}));
}
