import {View} from 'react-native';
import {useAccount} from '../account/AccountProvider';
import {PhotoThumbnail} from '../photos/PhotoThumbnail';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII, SHADOWS} from '../theme/metrics';
import {Icon} from '../ui/Icon';
import {Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {getMessagePhoto} from './messagePhoto';

const MARK_ICONS = {queued: 'clock-outline', refused: 'alert-circle', delivered: 'check', read: 'check-all'};
const MIN_PHOTO_ASPECT_RATIO = 3 / 4;
const MAX_PHOTO_ASPECT_RATIO = 2;

function getMark({sync, readAt}) {
  return sync?.state ?? (readAt ? 'read' : 'delivered');
}

function DeliveryMark({mark}) {
  const strings = useStrings();
  return (
    <View accessible role="img" aria-label={strings.chat.marks[mark]}>
      <Icon name={MARK_ICONS[mark]} size={15} color="inverseOnSurface" />
    </View>
  );
}

function MessagePhoto({message, onOpen}) {
  const strings = useStrings();
  const photo = getMessagePhoto(message);
  return (
    <PhotoThumbnail
      key={photo.id}
      photo={photo}
      label={strings.photos.photo}
      aspectRatio={Math.min(Math.max(photo.width / photo.height, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO)}
      onOpen={() => onOpen(message.id)}
    />
  );
}

/** The user's side is on the right, colleagues included. Every sender but the user is named. */
export function MessageBubble({message, isFirstOfSender, onOpenPhoto}) {
  const styles = useStyles();
  const {formatTime} = useFormatters();
  const {userId, side} = useAccount();
  const isOutgoing = message.senderSide === side;
  const isSenderShown = isFirstOfSender && message.senderId !== userId;
  return (
    <View
      style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming, message.photoPath && styles.withPhoto]}>
      {isSenderShown && (
        <Text variant="captionStrong" color={isOutgoing ? 'inverseOnSurface' : 'primary'} numberOfLines={1}>
          {message.senderName}
        </Text>
      )}
      {message.photoPath && (
        <View style={[styles.photo, !isSenderShown && styles.leadingPhoto]}>
          <MessagePhoto message={message} onOpen={onOpenPhoto} />
        </View>
      )}
      {message.text && (
        <Text selectable variant="input" color={isOutgoing ? 'inverseOnSurface' : 'onSurface'}>
          {message.text}
        </Text>
      )}
      <Row gap={3} style={styles.footer}>
        <Text
          variant="label"
          color={isOutgoing ? 'inverseOnSurface' : 'onSurfaceVariant'}
          isTabular
          style={styles.time}>
          {formatTime(message.sentAt)}
        </Text>
        {isOutgoing && <DeliveryMark mark={getMark(message)} />}
      </Row>
    </View>
  );
}

const useStyles = createUseStyles(({colors, dark}) => ({
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: 13,
    paddingTop: 9,
    paddingBottom: 6,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    backgroundColor: dark ? colors.inverseSurface : colors.primary,
  },
  incoming: {alignSelf: 'flex-start', borderBottomLeftRadius: 4, backgroundColor: colors.surface},
  withPhoto: {width: 244},
  photo: {marginHorizontal: -9, marginVertical: 3},
  leadingPhoto: {marginTop: -5},
  footer: {alignSelf: 'flex-end'},
  time: {fontWeight: '400'},
}));
