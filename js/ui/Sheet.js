import {Pressable, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFocusRestoration} from '../../src/components/FocusRestoration';
import {KeyboardAvoidingView} from '../../src/components/Keyboard';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII, SCREEN_MARGIN} from '../theme/metrics';
import {useIsWideLayout} from '../theme/useIsWideLayout';
import {FullScreenModal} from './FullScreenModal';
import {IconButton} from './IconButton';
import {Row} from './Layout';
import {SheetContent} from './SheetContent';
import {Text} from './Text';
import {ToastHost} from './toast/ToastHost';
import {useSlideInStyle} from './useSlideInStyle';

const SLIDE_DISTANCE = 48;

function SheetPanel({title, onClose, footer, isScrollable = true, children}) {
  const styles = useStyles();
  const strings = useStrings();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const slideStyle = useSlideInStyle(SLIDE_DISTANCE);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, isWideLayout && styles.centered, {paddingTop: insets.top + SCREEN_MARGIN}]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.panel, isWideLayout ? styles.dialog : {paddingBottom: insets.bottom}, slideStyle]}>
        <Row isSpread style={styles.header}>
          <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={strings.common.close} color="onSurfaceVariant" onPress={onClose} />
        </Row>
        {isScrollable ? <SheetContent>{children}</SheetContent> : children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet, or a dialog in the wide layout. It is open while it is rendered.
 * isScrollable is false for children that scroll by themselves.
 */
export function Sheet(props) {
  useFocusRestoration();
  return (
    <FullScreenModal label={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
      <ToastHost edge="top" />
    </FullScreenModal>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop},
  centered: {justifyContent: 'center'},
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  dialog: {marginBottom: SCREEN_MARGIN, padding: 8, borderRadius: RADII.sheet},
  header: {alignItems: 'flex-start', paddingLeft: SCREEN_MARGIN, paddingRight: 6, paddingTop: 12},
  title: {flex: 1, paddingVertical: 8},
  footer: {gap: 10, padding: SCREEN_MARGIN, paddingTop: 4},
}));
