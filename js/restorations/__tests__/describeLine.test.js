import {DETAIL_FIELDS_BY_TYPE, DETAIL_OPTIONS} from '../../../functions/domain/designDetails';
import {ENCLOSURES, REMAKE_REASONS} from '../../../functions/domain/prescription';
import {en as strings} from '../../strings/en';
import {describeChange, describeDetails} from '../describeLine';

it('describes only the details that are set, in the order of the form', () => {
  const line = {
    restorationType: 'crown',
    material: 'Zirconia',
    materialDetail: '',
    details: {occlusalContact: 'out', margin: null, stumpShade: 'ND2'},
  };

  expect(describeDetails(line, strings)).toEqual([
    {field: 'material', label: 'Material', value: 'Zirconia'},
    {field: 'stumpShade', label: 'Stump shade', value: 'ND2'},
    {field: 'occlusalContact', label: 'Occlusal contact', value: 'Out of occlusion'},
  ]);
});

it('omits a detail that restorationType does not use', () => {
  expect(describeDetails({restorationType: 'crown', details: {ponticDesign: 'ovate'}}, strings)).toEqual([]);
});

it.each([
  ['shade', 'A2', 'N/A', {label: 'Shade', oldValue: 'A2', newValue: 'No shade'}],
  ['margin', null, 'featherEdge', {label: 'Margin', oldValue: 'Not set', newValue: 'Feather edge'}],
  ['materialDetail', 'N/A', null, {label: 'Material details', oldValue: 'N/A', newValue: 'Not set'}],
])('describes a change of %s from %s to %s', (field, oldValue, newValue, expectedDescription) => {
  expect(describeChange({field, oldValue, newValue}, strings)).toEqual(expectedDescription);
});

it.each(Object.entries(DETAIL_OPTIONS))('labels every option of %s', (field, values) => {
  expect(Object.keys(strings.restorations.options[field])).toEqual(values);
});

it.each([
  ['fields', Object.values(DETAIL_FIELDS_BY_TYPE).flat()],
  ['enclosures', ENCLOSURES],
  ['remakeReasons', REMAKE_REASONS],
])('labels all %s', (tableName, values) => {
  expect(Object.keys(strings.restorations[tableName])).toEqual(expect.arrayContaining(values));
});
