import {useEffect, useState} from 'react';

/**
 * On unmount, returns the focus to the element that had it before the first render. react-native-web's Modal records
 * that element in an effect, by which time an autoFocus field has taken the focus.
 */
export function useFocusRestoration() {
  const [previousElement] = useState(document.activeElement);
  useEffect(() => () => previousElement.focus({preventScroll: true}), [previousElement]);
}
