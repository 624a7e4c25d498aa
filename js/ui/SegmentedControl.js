import {View} from 'react-native';
import {createUseStyles} from '../theme/createUseStyles';
import {MIN_TOUCH_SIZE, RADII, SHADOWS} from '../theme/metrics';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** One choice among a few options [{value, label}]. label names the group for screen readers. */
export function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            {/* On Android, a flattened view loses its borderRadius when it gains a background. */}
            <View collapsable={false} style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="captionStrong" color={isSelected ? 'onSurface' : 'onSurfaceVariant'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  // With large text, the segments wrap instead of breaking a word.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 4, borderRadius: RADII.sheet},
  thumb: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: RADII.sheet},
  selectedThumb: {backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.card},
}));
