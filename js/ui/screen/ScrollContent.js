import {createContext, useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {FLOATING_ACTION_CLEARANCE} from '../../theme/metrics';
import {contentStyles} from './contentStyles';

const FOOTER_CLEARANCE = 120;
const REVEAL_MARGIN = 140;
const REVEAL_BATCH_MS = 200;

/** Provides revealView(view), which scrolls a descendant into view. */
export const RevealViewContext = createContext(null);

/** A screen's scrolling content. It keeps the focused field clear of the keyboard and the footer. */
export function ScrollContent({hasFloatingAction, style, children}) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const lastRevealRef = useRef({time: 0, top: 0});

  const revealView = useCallback(view => {
    view.measureLayout(contentRef.current, (left, top) => {
      // One submission can flag several fields at once; the topmost is shown.
      const lastReveal = lastRevealRef.current;
      if (Date.now() - lastReveal.time > REVEAL_BATCH_MS || top < lastReveal.top) {
        lastRevealRef.current = {time: Date.now(), top};
        scrollViewRef.current?.scrollTo({y: Math.max(0, top - REVEAL_MARGIN)});
      }
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      // Without it, content that has no control cannot be scrolled by keyboard.
      tabIndex={0}
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[contentStyles.column, styles.content, hasFloatingAction && styles.aboveFloatingAction, style]}>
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
