import {getBuildNumber, getUniqueId, getVersion} from 'react-native-device-info';

export async function getDeviceInfo() {
  return {version: `${getVersion()} (${getBuildNumber()})`, deviceId: await getUniqueId()};
}
