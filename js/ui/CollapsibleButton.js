import {StyleSheet} from 'react-native';
import {useIsCompactLayout} from '../theme/useIsCompactLayout';
import {Button} from './Button';

/** A Button that shows only collapsedIcon in the compact layout, which leaves its width to the title or content. */
export function CollapsibleButton({label, icon, collapsedIcon = icon, style, ...buttonProps}) {
  return useIsCompactLayout() ? (
    <Button aria-label={label} icon={collapsedIcon} style={[styles.collapsed, style]} {...buttonProps} />
  ) : (
    <Button label={label} icon={icon} style={style} {...buttonProps} />
  );
}

const styles = StyleSheet.create({collapsed: {paddingHorizontal: 10}});
