import {render, screen, userEvent} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';
import {MD3DarkTheme, ThemeProvider} from 'react-native-paper';
import {DatePicker} from '..';
import {INLINE_CALENDAR_TEST_ID} from '../../../../test/nativeModules/dateTimePicker';
import {openDatePicker, pickDate} from '../../../../test/support/datePicker';

const LABEL = 'Due date';
const PROJECT_PLATFORM = Platform.OS;

function renderDatePicker(props) {
  const onChange = jest.fn();
  render(
    <ThemeProvider theme={MD3DarkTheme}>
      <DatePicker value="2027-03-10" minimumDate="2027-03-02" label={LABEL} locale="fr" onChange={onChange} {...props}>
        <Text>Field</Text>
      </DatePicker>
    </ThemeProvider>,
  );
  return onChange;
}

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', PROJECT_PLATFORM);
});

describe('DatePicker', () => {
  it.each(['00:00', '23:59'])('reports the local date of an instant at %s', async time => {
    const onChange = renderDatePicker();

    await pickDate(LABEL, `2027-03-14T${time}`);

    expect(onChange.mock.calls).toEqual([['2027-03-14']]);
  });

  it('passes value and minimumDate as local dates', async () => {
    renderDatePicker();

    const pickerProps = await openDatePicker(LABEL);

    expect(pickerProps).toMatchObject({value: new Date(2027, 2, 10), minimumDate: new Date(2027, 2, 2)});
  });

  it.each([null, '', '2027-03-10'])('opens at a later minimumDate when value is %p', async value => {
    renderDatePicker({value, minimumDate: '2099-01-05'});

    const pickerProps = await openDatePicker(LABEL);

    expect(pickerProps.value).toEqual(new Date(2099, 0, 5));
  });

  it('allows a past date without minimumDate', async () => {
    const onChange = renderDatePicker({minimumDate: undefined});

    await pickDate(LABEL, '1961-07-04');

    expect(onChange).toHaveBeenLastCalledWith('1961-07-04');
  });

  it('exposes value to screen readers in locale', () => {
    renderDatePicker();

    expect(screen.getByRole('button', {name: LABEL})).toHaveAccessibilityValue({text: 'mercredi 10 mars 2027'});
  });
});

describe('DatePicker on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('collapses the calendar on a second press', async () => {
    renderDatePicker();
    await openDatePicker(LABEL);

    await userEvent.press(screen.getByRole('button', {name: LABEL}));

    expect(screen.queryByTestId(INLINE_CALENDAR_TEST_ID)).not.toBeOnTheScreen();
  });

  it('applies the theme and locale to the calendar', async () => {
    renderDatePicker();

    const pickerProps = await openDatePicker(LABEL);

    expect(pickerProps).toMatchObject({accentColor: MD3DarkTheme.colors.primary, themeVariant: 'dark', locale: 'fr'});
  });

  it('reports the date that the calendar preselects for an empty value', async () => {
    const onChange = renderDatePicker({value: null, minimumDate: '2099-01-05'});

    await openDatePicker(LABEL);

    expect(onChange.mock.calls).toEqual([['2099-01-05']]);
  });
});

describe('DatePicker on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('renders no inline calendar beside the dialog', async () => {
    renderDatePicker();

    await openDatePicker(LABEL);

    expect(screen.queryByTestId(INLINE_CALENDAR_TEST_ID)).not.toBeOnTheScreen();
  });

  it('reports nothing until the dialog is confirmed', async () => {
    const onChange = renderDatePicker({value: null});

    await openDatePicker(LABEL);

    expect(onChange).not.toHaveBeenCalled();
  });
});
