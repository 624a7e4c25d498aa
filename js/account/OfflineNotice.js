import {StyleSheet} from 'react-native';
import {useIsOnline} from '../services/ConnectivityProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {Notice} from '../ui/Notice';

/** The offline banner of the screens on which nothing can be queued. */
export function OfflineNotice() {
  const strings = useStrings();
  const isOnline = useIsOnline();
  return (
    !isOnline && (
      <Notice
        role="status"
        tone="inverse"
        icon="cloud-off-outline"
        message={strings.account.offline}
        style={styles.notice}
      />
    )
  );
}

const styles = StyleSheet.create({notice: {marginBottom: 8}});
