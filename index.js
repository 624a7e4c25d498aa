import {registerApp} from './js/App';
import {createReleaseServices} from './js/services/releaseServices';

registerApp(createReleaseServices());
