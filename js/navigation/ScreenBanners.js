import {StyleSheet} from 'react-native';
import {useAccount} from '../account/AccountProvider';
import {useIsOnline} from '../services/ConnectivityProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {ReadOnlyBanner} from '../subscription/ReadOnlyBanner';
import {Notice} from '../ui/Notice';

export function ScreenBanners() {
  const strings = useStrings();
  const isOnline = useIsOnline();
  const {side} = useAccount();
  const offlineMessage = side === 'lab' ? strings.common.labOfflineBanner : strings.common.offlineBanner;
  return (
    <>
      {!isOnline && (
        <Notice role="status" tone="inverse" icon="cloud-off-outline" message={offlineMessage} style={styles.banner} />
      )}
      <ReadOnlyBanner style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({banner: {marginBottom: 8}});
