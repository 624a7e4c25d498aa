import {useController} from 'react-hook-form';
import {useWindowDimensions} from 'react-native';
import {TextInput, useTheme} from 'react-native-paper';
import {createUseStyles} from '../../theme/createUseStyles';
import {RADII} from '../../theme/metrics';
import {Column} from '../Layout';
import {Text} from '../Text';
import {FieldError} from './FieldError';

// Paper clips its floating label to one line and a fixed height, so a larger label goes above the field.
const FLOATING_LABEL_MAX_FONT_SCALE = 1.2;

/** A labelled react-hook-form text field for use on a Card or a Sheet. Other props go to Paper's TextInput. */
export function TextField({control, name, label, hint, ...inputProps}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {field, fieldState, formState} = useController({control, name});
  const hasFloatingLabel = useWindowDimensions().fontScale <= FLOATING_LABEL_MAX_FONT_SCALE;
  return (
    <Column gap={4}>
      {!hasFloatingLabel && (
        <Text aria-hidden variant="caption" color={fieldState.invalid ? 'error' : 'onSurfaceVariant'}>
          {label}
        </Text>
      )}
      <TextInput
        ref={field.ref}
        mode="outlined"
        label={hasFloatingLabel ? label : undefined}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        value={field.value ?? ''}
        error={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        outlineColor={colors.fieldOutline}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.multiline}
        style={styles.input}
        {...inputProps}
      />
      <FieldError validationCode={fieldState.error?.message} submitCount={formState.submitCount} />
      {hint && !fieldState.invalid && (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  input: {backgroundColor: colors.surface},
  outline: {borderRadius: RADII.field},
  multiline: {minHeight: 96},
}));
