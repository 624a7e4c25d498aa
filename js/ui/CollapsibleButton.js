import {StyleSheet} from 'react-native';
import {useIsCompactLayout} from '../theme/useIsCompactLayout';
import {Button} from './Button';

/** A Button beside a title. In the compact layout it shows only collapsedIcon, which leaves the title its width. */
export function CollapsibleButton({label, icon, collapsedIcon = icon, ...buttonProps}) {
  return useIsCompactLayout() ? (
    <Button aria-label={label} icon={collapsedIcon} style={styles.collapsed} {...buttonProps} />
  ) : (
    <Button label={label} icon={icon} {...buttonProps} />
  );
}

const styles = StyleSheet.create({collapsed: {paddingHorizontal: 10}});
