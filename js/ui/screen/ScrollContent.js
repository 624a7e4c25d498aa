import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from '../../../src/components/Keyboard';
import {FLOATING_ACTION_CLEARANCE} from '../../theme/metrics';
import {RevealViewContext, useRevealView} from '../useRevealView';
import {contentStyles} from './contentStyles';

const FOOTER_CLEARANCE = 120;

/** A screen's scrolling content. It keeps the focused field clear of the keyboard and the footer. */
export function ScrollContent({hasFloatingAction, children}) {
  const {scrollViewRef, contentRef, revealView} = useRevealView();
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      // Without it, content that has no control cannot be scrolled by keyboard.
      tabIndex={0}
      // Screen already ends above the keyboard, so the default mode's content inset could exceed the whole viewport.
      mode="layout"
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[contentStyles.column, styles.content, hasFloatingAction && styles.aboveFloatingAction]}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {flexGrow: 1, gap: 10, paddingTop: 4, paddingBottom: 24},
  aboveFloatingAction: {paddingBottom: FLOATING_ACTION_CLEARANCE},
});
