import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import firebaseConfig from '../firebase.dev.json';
import {registerApp} from '../js/App';
import {installDevMenu} from './controls/installDevMenu';
import {createDevServices} from './createDevServices';

const project = {
  projectId: 'demo-cuspline',
  // The Android emulator reaches its host machine at this address.
  host: Platform.select({android: '10.0.2.2', ios: '127.0.0.1'}),
  emulators: firebaseConfig.emulators,
};

const services = createDevServices({
  project,
  storage: createAsyncStorage('cuspline-dev'),
  getMode: fakeName => getMenuMode(fakeName),
});
const getMenuMode = installDevMenu(services.firebase, project);

registerApp(services);
