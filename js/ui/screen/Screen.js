import {createContext, useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardAvoidingView} from '../../../src/components/Keyboard';
import {createUseStyles} from '../../theme/createUseStyles';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {CollapsibleButton} from '../CollapsibleButton';
import {contentStyles} from './contentStyles';

/** The element that every Screen shows under its header: the offline and read-only banners. */
export const ScreenBannerContext = createContext(null);

/** The safe areas, header and banners above a ScreenBody. */
export function ScreenFrame({header, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
      <View style={contentStyles.column}>
        {header}
        {banner}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A toolbar that does not scroll, the content, and a footer above the keyboard. floatingAction takes Button props. */
export function ScreenBody({toolbar, footer, floatingAction, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      {toolbar && <View style={[contentStyles.column, styles.toolbar]}>{toolbar}</View>}
      <View style={styles.content}>
        {children}
        {floatingAction && (
          <CollapsibleButton variant="accent" icon="plus" style={styles.floatingAction} {...floatingAction} />
        )}
      </View>
      <View style={[footer && styles.footerBar, {paddingBottom: insets.bottom}]}>
        {footer && <View style={[contentStyles.column, styles.footer]}>{footer}</View>}
      </View>
    </>
  );
}

export function Screen({header, ...bodyProps}) {
  return (
    <ScreenFrame header={header}>
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  toolbar: {gap: 10, paddingBottom: 8},
  content: {flex: 1},
  floatingAction: {position: 'absolute', right: SCREEN_MARGIN, bottom: SCREEN_MARGIN, maxWidth: '90%'},
  footerBar: {borderTopWidth: 1, borderTopColor: colors.outlineVariant, backgroundColor: colors.surface},
  footer: {gap: 10, paddingVertical: 12},
}));
