import {isLikelyDuplicate} from '../isLikelyDuplicate';

const STORED_PATIENT = {fullName: 'José Muñoz', birthYear: 1968, reference: 'P-1042'};

it.each([
  [true, 'the same name and birthYear', {fullName: 'José Muñoz', birthYear: 1968}],
  [true, 'the same name and no birthYear', {fullName: 'José Muñoz'}],
  [true, 'the name in another order and without diacritics', {fullName: 'munoz, JOSE'}],
  [true, 'the same reference under another name', {fullName: 'Pepe Muñoz', reference: 'p 1042'}],
  [false, 'the same name and another birthYear', {fullName: 'José Muñoz', birthYear: 1995}],
  [false, 'only the same surname', {fullName: 'Ana Muñoz'}],
  [false, 'a prefix of the name', {fullName: 'José Muñ'}],
  [false, 'a prefix of the reference', {fullName: 'Ana Ruiz', reference: 'P-104'}],
  [false, 'empty fields', {fullName: '', reference: ''}],
])('returns %s for %s', (expected, description, typedPatient) => {
  expect(isLikelyDuplicate(STORED_PATIENT, typedPatient)).toBe(expected);
});
