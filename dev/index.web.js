import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import firebaseConfig from '../firebase.dev.json';
import {startWebApp} from '../web/startWebApp';
import {DevControlsPage} from './controls/DevControlsPage';
import {getStoredMode} from './controls/storedModes';
import {createDevServices} from './createDevServices';
import {installStopApp} from './installStopApp';

const project = {projectId: 'demo-cuspline', host: '127.0.0.1', emulators: firebaseConfig.emulators};
const services = createDevServices({project, storage: createAsyncStorage('cuspline-dev'), getMode: getStoredMode});

if (location.pathname === '/dev') {
  createRoot(document.getElementById('root')).render(
    <DevControlsPage firebase={services.firebase} project={project} />,
  );
} else {
  installStopApp(startWebApp(services), services.firebase);
}
