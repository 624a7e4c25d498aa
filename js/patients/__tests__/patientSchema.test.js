import {getFieldErrors} from '../../../functions/domain/fields';
import {buildPatientSchema} from '../patientSchema';

const schema = buildPatientSchema(2027);
const VALID_VALUES = {fullName: 'Maria Santos', birthYear: '1968', reference: 'P-1042'};

it.each([
  ['fullName', '  Maria \u00a0 Santos ', 'Maria Santos'],
  ['birthYear', ' 1968 ', 1968],
  ['birthYear', '2027', 2027],
  ['birthYear', '', null],
  ['reference', ' P-1042 ', 'P-1042'],
  ['reference', '  ', null],
])('parses %s %j as %j', (fieldName, text, expected) => {
  expect(schema.parse({...VALID_VALUES, [fieldName]: text})[fieldName]).toBe(expected);
});

it.each([
  ['fullName', 'required', '   '],
  ['fullName', 'too-long:120', 'a'.repeat(121)],
  ['reference', 'too-long:120', 'a'.repeat(121)],
])('flags %s as %s', (fieldName, expectedCode, text) => {
  expect(getFieldErrors(schema.safeParse({...VALID_VALUES, [fieldName]: text}))).toEqual({[fieldName]: expectedCode});
});

it.each(['68', '1899', '2028', '12/03/1968'])('rejects birthYear %j', birthYear => {
  expect(getFieldErrors(schema.safeParse({...VALID_VALUES, birthYear}))).toEqual({birthYear: 'out-of-range:1900:2027'});
});
