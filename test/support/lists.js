import {fireEventAsync, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

// The sizes that FlashList's Jest setup reports.
const ROW_HEIGHT = 100;
const VIEWPORT = {width: 400, height: 900};

/** Scrolls the list that was mounted last until the row at rowIndex is at the top. */
export function scrollToRow(rowIndex) {
  const y = rowIndex * ROW_HEIGHT;
  return fireEventAsync.scroll(screen.UNSAFE_getAllByType(ScrollView).at(-1), {
    nativeEvent: {
      contentOffset: {x: 0, y},
      layoutMeasurement: VIEWPORT,
      contentSize: {...VIEWPORT, height: y + VIEWPORT.height},
    },
  });
}
