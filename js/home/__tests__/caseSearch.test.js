import {filterBySearch, selectSearchPrefix} from '../search/caseSearch';

const labCase = {patientName: 'Ana Muñoz', caseNumber: 1042, labName: 'Northlight Lab', practiceName: 'Harbour Dental'};

describe('filterBySearch', () => {
  it.each([
    ['munoz', 'practice'],
    ['  MUÑ an ', 'practice'],
    ['#1042', 'practice'],
    ['104', 'lab'],
    ['north ana', 'practice'],
    ['harbour', 'lab'],
  ])('matches "%s" on the %s side', (searchText, side) => {
    expect(filterBySearch([labCase], searchText, side)).toEqual([labCase]);
  });

  it.each([
    ['ana santos', 'practice'],
    ['042', 'lab'],
    ['northlight', 'lab'],
  ])('does not match "%s" on the %s side', (searchText, side) => {
    expect(filterBySearch([labCase], searchText, side)).toEqual([]);
  });

  it('does not match the absent case number of a draft', () => {
    expect(filterBySearch([{patientName: '', labName: ''}], 'undefined', 'practice')).toEqual([]);
  });
});

describe('selectSearchPrefix', () => {
  it.each([
    ['Ana Muñoz', 'munoz'],
    ['#1042', '1042'],
    ['northlight ana', 'ana'],
    ['northlight lab', 'northlight'],
    [' # ', null],
  ])('reduces "%s" to %s', (searchText, expectedPrefix) => {
    expect(selectSearchPrefix(searchText, [labCase])).toBe(expectedPrefix);
  });
});
