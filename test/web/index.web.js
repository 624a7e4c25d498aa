import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getStoredMode} from '../../dev/controls/storedModes';
import {createDevServices} from '../../dev/createDevServices';
import {installStopApp} from '../../dev/installStopApp';
import {ROLES} from '../../functions/domain/roles';
import {signedOutRoutes} from '../../js/account/accountRoutes';
import {createLocalization} from '../../js/strings/localization';
import {startWebApp} from '../../web/startWebApp';
import {TEST_PROJECT} from '../support/testProject';

const {strings} = createLocalization('en');

function describeRoute({name, path = '', roles = ROLES, getTitle}) {
  return {name, path, roles, pageTitle: `${getTitle(strings)} · Cuspline`};
}

// The route modules import React Native, which the test runner cannot load. The dynamic import leaves the signed-in
// screens out of the first chunk, as in the release.
window.loadRouteTable = async () => {
  const {MAIN_ROUTES} = await import(/* webpackChunkName: "signedIn" */ '../../js/navigation/routes');
  return {signedOut: signedOutRoutes.map(describeRoute), main: MAIN_ROUTES.map(describeRoute)};
};

const storage = createAsyncStorage('cuspline-test');
const services = createDevServices({project: TEST_PROJECT, storage, getMode: getStoredMode});

installStopApp(startWebApp(services), services.firebase);
