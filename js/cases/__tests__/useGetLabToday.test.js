import {act, renderHook} from '@testing-library/react-native';
import {AccountProvider} from '../../account/AccountProvider';
import {useGetLabToday} from '../useGetLabToday';

const MINUTE_MS = 60 * 1000;
const CASE_IN_NEPAL = {labTimeZone: 'Asia/Kathmandu'};

function PracticeInLondon({children}) {
  return (
    <AccountProvider user={{role: 'dentist'}} organization={{timeZone: 'Europe/London'}} subscription={null}>
      {children}
    </AccountProvider>
  );
}

function LabInTokyo({children}) {
  return (
    <AccountProvider user={{role: 'technician'}} organization={{timeZone: 'Asia/Tokyo'}} subscription={null}>
      {children}
    </AccountProvider>
  );
}

// It is 23:59 in Kathmandu.
beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T18:14:00Z')}));
afterEach(() => jest.useRealTimers());

it('uses the lab’s time zone instead of the practice’s', () => {
  const {result} = renderHook(useGetLabToday, {wrapper: PracticeInLondon});

  expect(result.current({labTimeZone: 'Asia/Tokyo'})).toBe('2027-01-09');
});

it('uses a lab’s current time zone for a case that was sent before it changed', () => {
  const {result} = renderHook(useGetLabToday, {wrapper: LabInTokyo});

  expect(result.current({labTimeZone: 'UTC'})).toBe('2027-01-09');
});

it('uses the device’s time zone when the system does not know the lab’s', () => {
  const {result} = renderHook(useGetLabToday, {wrapper: PracticeInLondon});

  expect(result.current({labTimeZone: 'Asia/Renamed'})).toBe('2027-01-08');
});

it.each([
  [MINUTE_MS / 2, '2027-01-08'],
  [MINUTE_MS, '2027-01-09'],
])('changes date at the lab’s midnight: after %i ms it is %s', (elapsedMs, expectedDate) => {
  const {result} = renderHook(useGetLabToday, {wrapper: PracticeInLondon});

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current(CASE_IN_NEPAL)).toBe(expectedDate);
});
