import {Linking} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {ListRow} from '../ui/lists/ListRow';
import {RowGroup} from '../ui/lists/RowGroup';
import {useShowToast} from '../ui/toast/ToastProvider';

export function LabContactDetails({lab: {phone, address, licenseNumber}}) {
  const strings = useStrings();
  const showToast = useShowToast();

  function callLab() {
    // openURL rejects on a device without a dialler, such as a tablet.
    Linking.openURL(encodeURI(`tel:${phone.replace(/\s/g, '')}`)).catch(() => showToast(strings.labs.callUnavailable));
  }

  const rows = [
    {icon: 'phone-outline', overline: strings.labs.phone, title: phone, onPress: callLab},
    {icon: 'map-marker-outline', overline: strings.labs.address, title: address},
    {icon: 'certificate-outline', overline: strings.labs.licenseNumber, title: licenseNumber},
  ].filter(row => row.title);

  return (
    rows.length > 0 && (
      <RowGroup>
        {rows.map(row => (
          <ListRow key={row.icon} {...row} />
        ))}
      </RowGroup>
    )
  );
}
