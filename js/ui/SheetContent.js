import {useEffect} from 'react';
import {ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {KeyboardEvents} from '../../src/components/Keyboard';
import {SCREEN_MARGIN} from '../theme/metrics';
import {RevealViewContext, useRevealView} from './useRevealView';

/** A sheet's scrolling content. It scrolls to the focused field once the keyboard has shortened the sheet. */
export function SheetContent({children}) {
  const {scrollViewRef, contentRef, revealView} = useRevealView();

  // KeyboardAwareScrollView measures the field before the sheet has moved up, and would scroll past it.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const focusedInput = TextInput.State.currentlyFocusedInput();
      if (focusedInput) {
        revealView(focusedInput, SCREEN_MARGIN);
      }
    });
    return () => subscription.remove();
  }, [revealView]);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" bounces={false}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {gap: 12, padding: SCREEN_MARGIN, paddingTop: 8}});
