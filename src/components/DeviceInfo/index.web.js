import {generateId} from '../../../js/utilities/generateId';
import packageManifest from '../../../package.json';

const DEVICE_ID_KEY = 'cuspline.device-id';

/** react-native-device-info reports "unknown" in a browser, so the device id is generated once per browser profile. */
export async function getDeviceInfo() {
  const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? generateId();
  localStorage.setItem(DEVICE_ID_KEY, deviceId);
  return {version: packageManifest.version, deviceId};
}
