import {createUseStyles} from '../theme/createUseStyles';
import {MIN_TOUCH_SIZE, RADII, SHADOWS} from '../theme/metrics';
import {Badge} from './Badge';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  tonal: 'onPrimaryContainer',
  inverse: 'inverseSurface',
  accent: 'onAccent',
  danger: 'onError',
  dangerTonal: 'danger',
  text: 'primary',
  dangerText: 'error',
};

/** A pill button. variant is a key of CONTENT_COLORS. A busy button shows a spinner and ignores presses. */
export function Button({label, variant = 'primary', icon, badgeCount, isCompact, isBusy, disabled, style, ...props}) {
  const styles = useStyles();
  const isText = variant === 'text' || variant === 'dangerText';
  const color = disabled ? 'outline' : CONTENT_COLORS[variant];
  const filledStyles = [styles.filled, styles[variant], isCompact && styles.compact, disabled && styles.disabled];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, !isText && filledStyles, style]}
      {...props}>
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} size={label ? 20 : 24} color={color} />}
      {label && (
        <Text variant={isCompact || isText ? 'bodyStrong' : 'subtitle'} color={color} isCentered style={styles.label}>
          {label}
        </Text>
      )}
      <Badge count={badgeCount} />
    </Touchable>
  );
}

const useStyles = createUseStyles(({colors, tones}) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADII.full,
  },
  label: {flexShrink: 1},
  filled: {minHeight: 52, paddingHorizontal: 14, paddingVertical: 6},
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16},
  primary: {backgroundColor: colors.primary},
  tonal: {backgroundColor: colors.primaryContainer},
  inverse: {backgroundColor: colors.inversePrimary},
  accent: {
    minHeight: 56,
    minWidth: 56,
    paddingHorizontal: 20,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.floating,
  },
  danger: {backgroundColor: colors.error},
  dangerTonal: {backgroundColor: tones.danger.fill},
  disabled: {backgroundColor: colors.surfaceVariant},
}));
