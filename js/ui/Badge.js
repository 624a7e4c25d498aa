import {View} from 'react-native';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {Text} from './Text';

const MAX_SHOWN_COUNT = 99;

/** An unread count. It renders nothing for zero. */
export function Badge({count, style}) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
}));
