import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/support/renderComponent';
import {SendButton} from '../review/SendButton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [300, 0],
  [500, 1],
])('a press %i ms after Review opens sends %i times', async (elapsedMs, expectedCount) => {
  const sendCase = jest.fn();
  await renderComponent(<SendButton onPress={sendCase} />);
  act(() => jest.advanceTimersByTime(elapsedMs));

  fireEvent.press(screen.getByRole('button', {name: 'Send'}));

  expect(sendCase).toHaveBeenCalledTimes(expectedCount);
});
