import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatStatusEvent} from '../cases/formatStatusEvent';
import {STATUS_ICONS, STATUS_TONES} from '../cases/statusAppearance';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {Column} from '../ui/Layout';
import {Pill} from '../ui/Pill';
import {contentStyles} from '../ui/screen/contentStyles';
import {Text} from '../ui/Text';
import {joinDetails} from '../utilities/joinDetails';
import {MessageBubble} from './MessageBubble';
import {UnsentMessageActions} from './UnsentMessageActions';

function StatusChange({statusEvent}) {
  const strings = useStrings();
  const formatters = useFormatters();
  const {status, at, reason, shippingNote} = statusEvent;
  const note = reason || shippingNote;
  return (
    <Column gap={4} style={styles.statusChange}>
      <Pill
        icon={STATUS_ICONS[status]}
        tone={STATUS_TONES[status]}
        label={joinDetails(formatStatusEvent(statusEvent, strings, formatters), formatters.formatTime(at))}
      />
      {Boolean(note) && (
        <Text variant="caption" color="onSurfaceVariant" isCentered style={styles.note}>
          {note}
        </Text>
      )}
    </Column>
  );
}

/** A message or a statusEvent, under a day separator when dayLabel is set. */
export const ThreadRow = memo(function ThreadRow({dayLabel, statusEvent, message, onDelete, ...bubbleProps}) {
  return (
    <View style={[contentStyles.column, styles.row]}>
      {dayLabel && (
        <Text
          role="heading"
          aria-level={2}
          variant="captionStrong"
          color="onSurfaceVariant"
          isCentered
          style={styles.day}>
          {dayLabel}
        </Text>
      )}
      {statusEvent ? <StatusChange statusEvent={statusEvent} /> : <MessageBubble message={message} {...bubbleProps} />}
      {message?.sync && <UnsentMessageActions message={message} onDelete={onDelete} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {paddingBottom: 8},
  day: {paddingTop: 6, paddingBottom: 8},
  statusChange: {alignItems: 'center', paddingVertical: 4},
  note: {maxWidth: '90%'},
});
