import {setDeviceSettings} from '../../../test/nativeModules/localize';
import {createLocalization} from '../localization';

describe('createLocalization', () => {
  it.each([
    ['fr', null, 'Retour'],
    ['de', null, 'Back'],
    ['fr', 'es', 'Atrás'],
  ])('on a device in %s with preference %s, says %s', (languageCode, preferredLanguage, expectedText) => {
    setDeviceSettings({languageCode});

    const {strings} = createLocalization(preferredLanguage);

    expect(strings.common.back).toBe(expectedText);
  });

  it.each([
    ['en', 'GB', '18 January 2021'],
    ['en', 'US', 'January 18, 2021'],
    ['fr', 'FR', '18 janvier 2021'],
    ['es', 'MX', '18 de enero de 2021'],
  ])('formats a calendar date for %s-%s as %s', (languageCode, countryCode, expectedText) => {
    setDeviceSettings({languageCode, countryCode});

    const {formatters} = createLocalization(null);

    expect(formatters.formatLongDate('2021-01-18')).toBe(expectedText);
  });

  it('capitalizes a French month heading', () => {
    const {formatters} = createLocalization('fr');

    expect(formatters.formatMonth('2021-01')).toBe('Janvier 2021');
  });

  it('joins a time and its AM with a non-breaking space', () => {
    setDeviceSettings({languageCode: 'en', countryCode: 'US'});

    const {formatters} = createLocalization(null);

    expect(formatters.formatTime(new Date(2021, 0, 18, 9, 5).getTime())).toBe('9:05\u00a0AM');
  });

  it('adds the year to a short date of another year', () => {
    const {formatters} = createLocalization('en');

    expect(formatters.formatShortDate('2021-01-18')).toBe('Jan 18, 2021');
  });
});
