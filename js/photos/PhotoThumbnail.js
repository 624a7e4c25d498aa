import {Image, StyleSheet, View} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {Icon} from '../ui/Icon';
import {Skeleton, SkeletonBlock} from '../ui/Skeleton';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {PHOTO_STATE_ICONS} from './photoStates';
import {usePhotoSource} from './usePhotoSource';

function Placeholder({state, canRetry}) {
  const styles = useStyles();
  const strings = useStrings();
  if (!state) {
    return (
      <Skeleton style={StyleSheet.absoluteFill}>
        <SkeletonBlock height="100%" />
      </Skeleton>
    );
  }
  return (
    <View style={styles.placeholder}>
      <Icon name={canRetry ? 'refresh' : PHOTO_STATE_ICONS[state]} />
      <Text variant="label" color="neutral" isCentered numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {strings.photos.states[state]}
      </Text>
    </View>
  );
}

function StateBadge({state, canRetry}) {
  const styles = useStyles();
  const strings = useStrings();
  return (
    <View style={[styles.badge, canRetry && styles.failureBadge]}>
      <Icon name={PHOTO_STATE_ICONS[state]} size={16} color={canRetry ? 'onError' : 'onPhoto'} />
      {canRetry && (
        <Text variant="label" color="onError" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.badgeLabel}>
          {strings.common.retry}
        </Text>
      )}
    </View>
  );
}

/** A photo's thumbnail with its state. A press retries a failure, and otherwise calls onOpen. */
export function PhotoThumbnail({photo, label, aspectRatio, onOpen}) {
  const styles = useStyles();
  const strings = useStrings();
  const {uri, state, retry, onError} = usePhotoSource(photo, {isThumbnail: true});
  const canRetry = Boolean(retry);
  return (
    <Touchable
      aria-label={[label, strings.photos.states[state], canRetry && strings.common.retry].filter(Boolean).join(', ')}
      onPress={retry ?? onOpen}
      style={[styles.thumbnail, {aspectRatio}]}>
      {uri ? (
        <Image source={{uri}} onError={onError} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
      ) : (
        <Placeholder state={state} canRetry={canRetry} />
      )}
      {uri && state && <StateBadge state={state} canRetry={canRetry} />}
    </Touchable>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  thumbnail: {borderRadius: RADII.field, overflow: 'hidden'},
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    backgroundColor: colors.surfaceVariant,
  },
  badge: {
    position: 'absolute',
    left: 4,
    bottom: 4,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderRadius: RADII.full,
    backgroundColor: colors.photoScrim,
  },
  failureBadge: {paddingLeft: 6, backgroundColor: colors.error},
  badgeLabel: {flexShrink: 1, marginHorizontal: 3},
}));
