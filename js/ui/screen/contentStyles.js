import {StyleSheet} from 'react-native';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../theme/metrics';

export const contentStyles = StyleSheet.create({
  /** Aligns a screen's header, content and footer: the side margins, and a readable width in a wide window. */
  column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SCREEN_MARGIN},
});
