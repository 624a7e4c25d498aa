import {useQuery} from '@tanstack/react-query';
import {getDeviceInfo} from '../../src/components/DeviceInfo';
import {useStrings} from '../strings/LocalizationProvider';
import {Icon} from '../ui/Icon';
import {ListRow} from '../ui/lists/ListRow';
import {useShareText} from '../ui/useShareText';

/** Shows the version and device id, and shares them when it is pressed. */
export function DiagnosticsRow() {
  const strings = useStrings();
  const shareText = useShareText();
  const {data: deviceInfo} = useQuery({queryKey: ['deviceInfo'], queryFn: getDeviceInfo, staleTime: Infinity});
  const details = deviceInfo && strings.profile.diagnosticsDetails(deviceInfo.version, deviceInfo.deviceId);
  return (
    <ListRow
      icon="information-outline"
      title={strings.profile.diagnostics}
      subtitle={details}
      trailing={details && <Icon name="export-variant" size={20} />}
      hasChevron={false}
      onPress={details && (() => shareText(`${strings.common.appName}\n${details}`))}
    />
  );
}
