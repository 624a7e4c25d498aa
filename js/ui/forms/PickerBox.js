import {createUseStyles} from '../../theme/createUseStyles';
import {RADII} from '../../theme/metrics';
import {Icon} from '../Icon';
import {Column, Row} from '../Layout';
import {Text} from '../Text';

/** The closed state of a field whose value is chosen in a picker. The caller makes it pressable. */
export function PickerBox({label, value, icon = 'chevron-down', isInvalid}) {
  const styles = useStyles();
  return (
    <Row style={[styles.box, isInvalid && styles.invalid]}>
      <Column isFlexible>
        <Text variant="caption" color={isInvalid ? 'error' : 'onSurfaceVariant'}>
          {label}
        </Text>
        <Text variant="input">{value}</Text>
      </Column>
      <Icon name={icon} size={24} />
    </Row>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  box: {
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.error},
}));
