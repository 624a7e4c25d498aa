import {createReleaseServices} from './js/services/releaseServices';
import {startWebApp} from './web/startWebApp';

startWebApp(createReleaseServices());
