import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

const OPEN_KEYS = ['Enter', ' '];
// Without a maximum, the input accepts six-digit years.
const MAXIMUM_DATE = '9999-12-31';
const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  appearance: 'none',
  opacity: 0,
  cursor: 'pointer',
};

function openPicker(event) {
  event.currentTarget.showPicker();
}

function handleKeyDown(event) {
  if (OPEN_KEYS.includes(event.key)) {
    event.preventDefault();
    openPicker(event);
  }
}

/** Covers non-interactive children with a transparent date input. Dates are YYYY-MM-DD strings. */
export function DatePicker({value, minimumDate, label, locale, onChange, children}) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputStyle = {...INPUT_STYLE, colorScheme: theme.dark ? 'dark' : 'light'};

  function handleChange(event) {
    // The browser's Clear button emits an empty value, which the phone pickers cannot produce.
    if (event.target.value) {
      onChange(event.target.value);
    }
  }

  return (
    <View style={isFocused && [styles.focused, {outlineColor: theme.colors.primary}]}>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        lang={locale}
        value={value ?? ''}
        min={minimumDate}
        max={MAXIMUM_DATE}
        onChange={handleChange}
        onClick={openPicker}
        onKeyDown={handleKeyDown}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focused: {borderRadius: 12, outlineOffset: 2, outlineStyle: 'solid', outlineWidth: 2},
});
