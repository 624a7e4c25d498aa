// A browser keeps the focused field clear of its keyboard by itself, and reports no keyboard events.
export {Fragment as KeyboardProvider} from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  Keyboard as KeyboardEvents,
  View as KeyboardStickyView,
} from 'react-native';
