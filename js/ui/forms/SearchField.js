import {TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {MAX_NAME_LENGTH} from '../../../functions/domain/limits';
import {useStrings} from '../../strings/LocalizationProvider';
import {createUseStyles} from '../../theme/createUseStyles';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {TYPOGRAPHY} from '../../theme/typography';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';

export function SearchField({label, value, onChangeText}) {
  const styles = useStyles();
  const strings = useStrings();
  const {colors} = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.clearableInput]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="onSurfaceVariant"
          label={strings.common.clearSearch}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  field: {justifyContent: 'center'},
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 42,
    paddingRight: 12,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    outlineColor: colors.primary,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  clearableInput: {paddingRight: MIN_TOUCH_SIZE},
  icon: {position: 'absolute', left: 13, pointerEvents: 'none'},
  clearButton: {position: 'absolute', right: 0},
}));
