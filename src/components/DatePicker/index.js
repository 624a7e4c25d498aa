import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useState} from 'react';
import {Keyboard, Platform, Pressable, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

// new Date('YYYY-MM-DD') parses as UTC. dayjs and the native pickers both use the device's time zone.
const parseDate = date => dayjs(date).toDate();
const formatDate = instant => dayjs(instant).format('YYYY-MM-DD');

function getSelectedDate(value, minimumDate) {
  const date = value || formatDate(new Date());
  return minimumDate && date < minimumDate ? minimumDate : date;
}

/** Makes non-interactive children open the platform's date picker. Dates are YYYY-MM-DD strings. */
export function DatePicker({value, minimumDate, label, locale, onChange, children}) {
  const theme = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedDate = getSelectedDate(value, minimumDate);
  const pickerProps = {
    mode: 'date',
    value: parseDate(selectedDate),
    minimumDate: minimumDate ? parseDate(minimumDate) : undefined,
    onValueChange: (event, instant) => onChange(formatDate(instant)),
  };

  function toggleCalendar() {
    // UIDatePicker always selects a date and emits no event when that date is tapped.
    if (!isExpanded && selectedDate !== value) {
      onChange(selectedDate);
    }
    setIsExpanded(!isExpanded);
  }

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps);
    } else {
      toggleCalendar();
    }
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ? parseDate(value).toLocaleDateString(locale, {dateStyle: 'full'}) : undefined}
        aria-expanded={Platform.select({ios: isExpanded})}
        onPress={handlePress}
        style={({pressed}) => pressed && styles.pressed}>
        <View style={styles.content}>{children}</View>
      </Pressable>
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          display="inline"
          locale={locale}
          accentColor={theme.colors.primary}
          themeVariant={theme.dark ? 'dark' : 'light'}
          style={styles.calendar}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center', maxWidth: '100%'},
  content: {pointerEvents: 'none'},
  pressed: {opacity: 0.7},
});
