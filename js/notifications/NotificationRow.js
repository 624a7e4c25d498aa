import {memo} from 'react';
import {View} from 'react-native';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {IconCircle} from '../ui/IconCircle';
import {Column} from '../ui/Layout';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {joinDetails} from '../utilities/joinDetails';
import {describeNotification} from './describeNotification';

function NotificationRowContent({notification, onPress}) {
  const styles = useStyles();
  const strings = useStrings();
  const formatters = useFormatters();
  const {icon, tone, title, caseLabel, detail} = describeNotification(notification, strings, formatters);
  const time = formatters.formatDayAndTime(notification.createdAt);
  const isUnread = notification.readAt === null;
  return (
    <Touchable
      aria-label={joinDetails(isUnread && strings.notifications.unread, title, caseLabel, detail, time)}
      onPress={() => onPress(notification)}
      style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <Column gap={2} isFlexible>
        <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
        <Text variant="caption">{caseLabel}</Text>
        {detail && (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={3}>
            {detail}
          </Text>
        )}
        <Text variant="label" color={isUnread ? 'primary' : 'onSurfaceVariant'}>
          {time}
        </Text>
      </Column>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </Touchable>
  );
}

export const NotificationRow = memo(NotificationRowContent);

const useStyles = createUseStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: 12, paddingVertical: 12},
  dot: {width: 10, height: 10, marginTop: 5},
  unreadDot: {borderRadius: RADII.full, backgroundColor: colors.accent},
}));
