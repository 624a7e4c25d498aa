import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../services/ConnectivityProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {useIsShortWindow} from '../theme/useIsShortWindow';
import {EmptyState} from '../ui/EmptyState';
import {Notice} from '../ui/Notice';
import {contentStyles} from '../ui/screen/contentStyles';
import {Spinner} from '../ui/Spinner';

function EarlierMessagesState({error, retry}) {
  const strings = useStrings();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice tone="neutral" icon="history" message={strings.chat.earlierOffline} />;
  }
  if (error) {
    const action = {label: strings.common.retry, onPress: () => retry()};
    return <Notice tone="warning" icon="alert-circle-outline" message={strings.chat.earlierFailed} action={action} />;
  }
  return <Spinner />;
}

/** Stands in for the messages that are not loaded, or invites the first message. */
export function ThreadHeader({thread, isWritable}) {
  const strings = useStrings();
  const isShortWindow = useIsShortWindow();
  if (isWritable && !thread.data.some(row => row.message)) {
    return (
      <View style={!isShortWindow && styles.invitation}>
        <EmptyState icon="message-text-outline" {...strings.chat.empty} />
      </View>
    );
  }
  return (
    <View style={[contentStyles.column, styles.header]}>
      {thread.hasEarlier && <EarlierMessagesState error={thread.error} retry={thread.retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: {paddingTop: 120},
  // The spinner's height is always reserved, so that the rows stay still when the last page arrives.
  header: {minHeight: 28, paddingBottom: 8},
});
