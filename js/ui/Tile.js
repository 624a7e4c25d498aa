import {createUseStyles} from '../theme/createUseStyles';
import {MIN_TOUCH_SIZE, RADII} from '../theme/metrics';
import {Touchable} from './Touchable';

/** A selectable box with any content. role is 'radio' or 'checkbox'. */
export function Tile({isSelected, role = 'radio', style, ...props}) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const useStyles = createUseStyles(({colors}) => ({
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    boxShadow: `0 0 0 0.5px ${colors.primary}`,
  },
}));
