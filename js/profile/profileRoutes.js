import {OWNER_ROLES} from '../../functions/domain/roles';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {DeleteAccountScreen} from './deletion/DeleteAccountScreen';
import {EditNameScreen} from './EditNameScreen';
import {EditOrganizationScreen} from './EditOrganizationScreen';
import {LockedProfileScreen, ProfileScreen} from './ProfileScreen';

const tabRoute = {
  name: 'Profile',
  path: 'profile',
  component: ProfileScreen,
  icon: 'account-circle-outline',
  getTitle: strings => strings.profile.title,
};

const stackRoutes = [
  {
    name: 'EditName',
    path: 'profile/name',
    component: EditNameScreen,
    parentTab: 'Profile',
    getTitle: strings => strings.profile.editName,
  },
  {
    name: 'EditOrganization',
    path: 'profile/organization',
    component: EditOrganizationScreen,
    roles: OWNER_ROLES,
    parentTab: 'Profile',
    getTitle: strings => strings.profile.details,
  },
  {
    name: 'ChangePassword',
    path: 'profile/password',
    component: ChangePasswordScreen,
    parentTab: 'Profile',
    getTitle: strings => strings.profile.changePassword,
  },
  {
    name: 'DeleteAccount',
    path: 'profile/delete',
    component: DeleteAccountScreen,
    parentTab: 'Profile',
    getTitle: strings => strings.profile.deleteAccount,
  },
];

export const profileRoutes = [tabRoute, ...stackRoutes];
export const lockedProfileRoutes = [{...tabRoute, component: LockedProfileScreen}, ...stackRoutes];
