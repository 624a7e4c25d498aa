import {View} from 'react-native';

export const INLINE_CALENDAR_TEST_ID = 'inline-calendar';

export const DateTimePickerAndroid = {open: jest.fn()};

export default function DateTimePicker(props) {
  return <View testID={INLINE_CALENDAR_TEST_ID} {...props} />;
}
