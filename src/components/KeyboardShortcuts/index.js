/** React Native reports no key events outside a text input. */
export function useKeyboardShortcuts() {}

/** On a phone the return key inserts a line break, so no key press submits a multiline input. */
export function isSubmitKeyPress() {
  return false;
}
