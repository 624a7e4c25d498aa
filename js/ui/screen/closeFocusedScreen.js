/** Closes the screen of navigation, unless the user has left it while a request was in flight. */
export function closeFocusedScreen(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
