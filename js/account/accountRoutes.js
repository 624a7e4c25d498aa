import {JoinLabScreen} from './registration/JoinLabScreen';
import {RegisterScreen} from './registration/RegisterScreen';
import {RemovedEmployeeScreen} from './RemovedEmployeeScreen';
import {SignInScreen} from './SignInScreen';
import {UnregisteredScreen} from './UnregisteredScreen';

const registerRoute = {
  name: 'Register',
  path: 'register',
  component: RegisterScreen,
  getTitle: strings => strings.account.register,
};

const joinLabRoute = {
  name: 'JoinLab',
  path: 'join',
  component: JoinLabScreen,
  getTitle: strings => strings.account.joinTitle,
};

export const signedOutRoutes = [
  {name: 'SignIn', component: SignInScreen, getTitle: strings => strings.account.signIn},
  registerRoute,
  joinLabRoute,
];

export const unregisteredRoutes = [
  {name: 'Unregistered', component: UnregisteredScreen, getTitle: strings => strings.account.unregistered.title},
  registerRoute,
  joinLabRoute,
];

export const removedEmployeeRoutes = [
  {name: 'RemovedEmployee', component: RemovedEmployeeScreen, getTitle: strings => strings.account.removed.title},
  joinLabRoute,
];
