import {useWindowDimensions} from 'react-native';

/** Styles text in a wrapping Row, so that its siblings wrap below it instead of leaving it less than minWidth × font scale. */
export function useMinTextWidthStyle(minWidth) {
  const {fontScale} = useWindowDimensions();
  return {flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale, minWidth: 0};
}
