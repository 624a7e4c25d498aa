import {SignInScreen} from './SignInScreen';

export const signedOutRoutes = [{name: 'SignIn', component: SignInScreen, getTitle: strings => strings.account.signIn}];
export const unregisteredRoutes = [];
export const removedEmployeeRoutes = [];
