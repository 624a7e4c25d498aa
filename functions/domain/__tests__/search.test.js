import {getQueryPrefix, getSearchPrefixes, matchesSearch} from '../search.js';

describe.each([
  ['munoz', 'José Muñoz'],
  ['MUÑ', 'Jose Munoz'],
  ['mun\u0303oz', 'José Muñoz'],
  ['  muñoz,  jo ', 'José Muñoz'],
  ['nguyen duc', 'Nguyễn Đức'],
  ['soren', 'Søren Kjær'],
  ['kjaer', 'Søren Kjær'],
  ['lukasz', 'Łukasz'],
  ['strauss', 'Strauß'],
  ['strauss', 'STRAUẞ'],
  ['ismail yildiz', 'İsmail Yıldız'],
  ['obrien', "Sean O'Brien"],
  ['brien', "Sean O'Brien"],
  ['o\u2019bri', "Sean O'Brien"],
  ["o'bri", 'Sean O\u02bcBrien'],
  ['kealii', 'Keali\u02bbi'],
  ['marie', 'Anne-Marie'],
  ['#1042', 'Maria Santos 1042'],
  ['иван', 'Иванов'],
  ['wolfeschlegelsteinhausenb', 'Wolfeschlegelsteinhausenbergerdorff'],
])('the query %j for %j', (query, text) => {
  it('matches locally', () => {
    expect(matchesSearch(text, query)).toBe(true);
  });

  it('matches the stored prefixes', () => {
    expect(getSearchPrefixes(text)).toContain(getQueryPrefix(query));
  });
});

describe('matchesSearch', () => {
  it.each(['antos', 'maria lopez', 'santoss', 'm.*z'])('does not match %j to Maria Santos', query => {
    expect(matchesSearch('Maria Santos', query)).toBe(false);
  });

  it('matches a blank query to any text', () => {
    expect(matchesSearch('Maria Santos', ' ')).toBe(true);
  });
});

describe('getSearchPrefixes', () => {
  it('lists each prefix once', () => {
    expect(getSearchPrefixes(' Ana  Ang ')).toEqual(['a', 'an', 'ana', 'ang']);
  });
});

describe('getQueryPrefix', () => {
  it.each([
    ['de la Cruz', 'cruz'],
    ['', null],
    [' - ', null],
  ])('returns for %j the value %j', (query, expected) => {
    expect(getQueryPrefix(query)).toBe(expected);
  });
});
