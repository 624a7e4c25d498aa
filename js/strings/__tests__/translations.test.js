import {STATUS_BY_ERROR_CODE} from '../../../functions/domain/errorCodes';
import {en} from '../en';
import {es} from '../es';
import {fr} from '../fr';

/** Lists each entry's dotted path, with the parameter count of a function. */
function listEntries(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) => {
    if (typeof value === 'object') {
      return listEntries(value, `${prefix}${key}.`);
    }
    return typeof value === 'function' ? `${prefix}${key}(${value.length})` : `${prefix}${key}`;
  });
}

describe('translations', () => {
  it.each(Object.entries({fr, es}))('has the same keys and parameters in %s as in en', (language, table) => {
    expect(listEntries(table).sort()).toEqual(listEntries(en).sort());
  });

  it('has a message for every errorCode of the server', () => {
    expect(Object.keys(en.errors)).toEqual(expect.arrayContaining(Object.keys(STATUS_BY_ERROR_CODE)));
  });
});
