import {createUseStyles} from '../theme/createUseStyles';
import {MIN_TOUCH_SIZE, RADII} from '../theme/metrics';
import {Badge} from './Badge';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLORS = {plain: 'onSurface', surface: 'onSurface', primary: 'onPrimary', photo: 'onPhoto'};

/** A round button. label is its accessible name, and variant is a key of ICON_COLORS. */
export function IconButton({icon, label, variant = 'plain', color, size = 24, badgeCount, disabled, style, ...props}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...props}>
      <Icon name={icon} size={size} color={color ?? ICON_COLORS[variant]} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  surface: {backgroundColor: colors.surface},
  primary: {backgroundColor: colors.primary},
  photo: {backgroundColor: colors.photoScrim},
  disabled: {opacity: 0.4},
  badge: {position: 'absolute', top: -3, right: -3},
}));
