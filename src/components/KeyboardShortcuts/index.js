/** React Native reports no key events outside a text input. */
export function useKeyboardShortcuts() {}
