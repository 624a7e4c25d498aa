import {useIsFocused} from '@react-navigation/native';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardAwareScrollView} from '../../src/components/Keyboard';
import {ArchArtwork} from '../teeth/ArchArtwork';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII, SCREEN_MARGIN} from '../theme/metrics';
import {useIsCompactLayout} from '../theme/useIsCompactLayout';
import {useIsWideLayout} from '../theme/useIsWideLayout';
import {ToastHost} from '../ui/toast/ToastHost';
import {OfflineNotice} from './OfflineNotice';

// Keeps the next field and the main button above the keyboard, as well as the focused field.
const KEYBOARD_CLEARANCE = 200;

/**
 * A dark header that holds hero, and a panel that holds children: below it, or beside it in the wide layout.
 * hasLongText moves the artwork aside, or omits it in the compact layout, for a hero that needs most of the width.
 */
export function HeroScreen({hero, hasLongText, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWideLayout = useIsWideLayout();
  const isCompactLayout = useIsCompactLayout();
  return (
    <View style={[styles.screen, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View style={[styles.content, isWideLayout && styles.wideContent]}>
          <View style={[styles.hero, isWideLayout && styles.wideHero]}>
            <View
              style={isWideLayout ? StyleSheet.absoluteFill : [styles.artwork, hasLongText && styles.offsetArtwork]}>
              {!(hasLongText && isCompactLayout) && <ArchArtwork />}
            </View>
            {hero}
          </View>
          <View style={[styles.panel, isWideLayout ? styles.widePanel : {paddingBottom: insets.bottom}]}>
            <View style={styles.column}>
              <OfflineNotice />
              {children}
            </View>
          </View>
        </View>
      </KeyboardAwareScrollView>
      {/* At the bottom, a toast would cover the panel's main button. */}
      {isFocused && <ToastHost edge="top" />}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.inverseSurface},
  content: {flexGrow: 1},
  wideContent: {flexDirection: 'row', padding: SCREEN_MARGIN},
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: 28,
    paddingTop: 12,
    paddingBottom: 28,
    overflow: 'hidden',
  },
  artwork: {position: 'absolute', left: 0, right: 0, bottom: 0, height: '100%', maxHeight: 410},
  offsetArtwork: {right: -72, opacity: 0.6},
  wideHero: {flex: 1, paddingHorizontal: 40, paddingBottom: 48},
  panel: {borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, backgroundColor: colors.surface},
  widePanel: {width: '42%', minWidth: 400, justifyContent: 'center', borderRadius: RADII.sheet},
  column: {width: '100%', maxWidth: 440, alignSelf: 'center', gap: 10, padding: 24, paddingBottom: 12},
}));
