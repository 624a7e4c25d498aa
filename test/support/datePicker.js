import {act, screen, userEvent} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {Platform} from 'react-native';
import {DateTimePickerAndroid, INLINE_CALENDAR_TEST_ID} from '../nativeModules/dateTimePicker';

/** Presses the DatePicker named label, and returns the props that the native picker receives. */
export async function openDatePicker(label) {
  await userEvent.press(await screen.findByRole('button', {name: label}));
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByTestId(INLINE_CALENDAR_TEST_ID).props;
}

/** Selects date (YYYY-MM-DD) in the DatePicker named label, and leaves the picker closed. */
export async function pickDate(label, date) {
  const {minimumDate, onValueChange} = await openDatePicker(label);
  const instant = dayjs(date).toDate();
  if (instant < minimumDate) {
    throw new RangeError(`date ${date} precedes minimumDate ${minimumDate.toDateString()}, so it is not selectable`);
  }
  await act(async () => onValueChange({nativeEvent: {timestamp: instant.getTime()}}, instant));
  const expandedTrigger = screen.queryByRole('button', {name: label, expanded: true});
  if (expandedTrigger) {
    await userEvent.press(expandedTrigger);
  }
}
