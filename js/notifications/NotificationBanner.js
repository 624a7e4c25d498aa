import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII, SCREEN_MARGIN, SHADOWS} from '../theme/metrics';
import {IconButton} from '../ui/IconButton';
import {IconCircle} from '../ui/IconCircle';
import {Column} from '../ui/Layout';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {useSlideInStyle} from '../ui/useSlideInStyle';
import {joinDetails} from '../utilities/joinDetails';
import {describeNotification} from './describeNotification';
import {useIncomingNotification} from './useIncomingNotification';
import {useOpenNotification} from './useOpenNotification';

const DISPLAY_DURATION_MS = 6000;
const SLIDE_DISTANCE = 32;

function Banner({notification, onDismiss}) {
  const styles = useStyles();
  const strings = useStrings();
  const formatters = useFormatters();
  const insets = useSafeAreaInsets();
  const openNotification = useOpenNotification();
  const slideStyle = useSlideInStyle(-SLIDE_DISTANCE);
  const {icon, tone, title, caseLabel} = describeNotification(notification, strings, formatters);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinDetails(title, caseLabel));
    const timeoutId = setTimeout(onDismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [title, caseLabel, onDismiss]);

  function handlePress() {
    onDismiss();
    openNotification(notification);
  }

  return (
    <View style={[styles.host, {top: insets.top + 8}]}>
      <Animated.View role="alert" style={[styles.banner, slideStyle]}>
        <Touchable onPress={handlePress} style={styles.content}>
          <IconCircle icon={icon} tone={tone} />
          <Column isFlexible>
            <Text variant="bodyStrong" color="inverseOnSurface" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="inverseOnSurfaceVariant" numberOfLines={1}>
              {caseLabel}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="close"
          size={20}
          color="inverseOnSurfaceVariant"
          label={strings.common.dismiss}
          onPress={onDismiss}
        />
      </Animated.View>
    </View>
  );
}

export function NotificationBanner() {
  const {notification, dismiss} = useIncomingNotification();
  return notification && <Banner key={notification.id} notification={notification} onDismiss={dismiss} />;
}

const useStyles = createUseStyles(({colors}) => ({
  host: {
    position: 'absolute',
    left: SCREEN_MARGIN / 2,
    right: SCREEN_MARGIN / 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 0,
    borderRadius: RADII.card,
  },
}));
