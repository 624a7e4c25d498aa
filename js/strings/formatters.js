import dayjs from 'dayjs';
import {createPriceFormatter} from '../../functions/domain/money';

const DATE_STYLES = {
  shortDate: {day: 'numeric', month: 'short'},
  shortDateWithYear: {day: 'numeric', month: 'short', year: 'numeric'},
  date: {weekday: 'short', day: 'numeric', month: 'short'},
  longDate: {day: 'numeric', month: 'long', year: 'numeric'},
  weekday: {weekday: 'short'},
  month: {month: 'long', year: 'numeric'},
  monthName: {month: 'long'},
  shortMonth: {month: 'short'},
  time: {hour: 'numeric', minute: '2-digit'},
};

/**
 * Creates the formatters for locale. A date argument is a calendar date (YYYY-MM-DD or YYYY-MM), which is shown as it
 * is, or epoch milliseconds, which are shown in the device's time zone.
 */
export function createFormatters(locale, strings) {
  // Constructing an Intl formatter is slow on Hermes.
  const dateFormatsByStyle = {};
  const priceFormattersByCurrency = {};

  function formatInStyle(date, style) {
    dateFormatsByStyle[style] ??= new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
    return dateFormatsByStyle[style].format(dayjs(date).toDate());
  }

  function formatWithYearIfNeeded(date, style) {
    return formatInStyle(date, dayjs().isSame(date, 'year') ? style : 'shortDateWithYear');
  }

  /** A month with its year is always a heading, so it is capitalized in French and Spanish too. */
  function formatMonth(date) {
    const text = formatInStyle(date, 'month');
    return text[0].toUpperCase() + text.slice(1);
  }

  function formatDay(date) {
    if (dayjs().isSame(date, 'day')) {
      return strings.common.today;
    }
    const isYesterday = dayjs().subtract(1, 'day').isSame(date, 'day');
    return isYesterday ? strings.common.yesterday : formatWithYearIfNeeded(date, 'date');
  }

  /** Non-breaking spaces keep AM or PM on the line of its digits. */
  function formatTime(date) {
    return formatInStyle(date, 'time').replace(/\s/g, '\u00a0');
  }

  function formatPrice(minorUnits, currency) {
    priceFormattersByCurrency[currency] ??= createPriceFormatter(currency, locale);
    return priceFormattersByCurrency[currency](minorUnits);
  }

  return {
    locale,
    formatShortDate: date => formatWithYearIfNeeded(date, 'shortDate'),
    formatDate: date => formatWithYearIfNeeded(date, 'date'),
    formatLongDate: date => formatInStyle(date, 'longDate'),
    formatWeekday: date => formatInStyle(date, 'weekday'),
    formatMonth,
    formatMonthName: date => formatInStyle(date, 'monthName'),
    formatShortMonth: date => formatInStyle(date, 'shortMonth'),
    formatTime,
    formatDay,
    formatDayAndTime: date => `${formatDay(date)}, ${formatTime(date)}`,
    formatNumber: (value, options) => value.toLocaleString(locale, options),
    formatPrice,
  };
}
