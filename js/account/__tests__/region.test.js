import {setDeviceSettings} from '../../../test/nativeModules/localize';
import {getCurrencyName} from '../registration/getCurrencyName';
import {getRegionDefaults} from '../registration/getRegionDefaults';

describe('getRegionDefaults', () => {
  it('replaces a currency and a time zone that the server would reject', () => {
    setDeviceSettings({currency: 'XXX', timeZone: 'Etc/Unknown'});

    expect(getRegionDefaults()).toEqual({currency: 'USD', timeZone: 'UTC'});
  });
});

describe('getCurrencyName', () => {
  it.each([
    ['USD', 'en-GB', 'US dollar'],
    ['KWD', 'en-US', 'Kuwaiti dinar'],
    ['CHF', 'fr-FR', 'Franc suisse'],
    ['MXN', 'es-ES', 'Peso mexicano'],
  ])('names %s in %s', (currency, locale, expectedName) => {
    expect(getCurrencyName(currency, locale)).toBe(expectedName);
  });
});
