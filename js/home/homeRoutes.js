import {LAB_ROLES} from '../../functions/domain/roles';
import {HomeScreen} from './HomeScreen';
import {HomeTabBadge} from './HomeTabBadge';

const homeRoute = {
  name: 'Home',
  path: '',
  component: HomeScreen,
  Badge: HomeTabBadge,
  getTitle: strings => strings.home.tab,
  getPlaceholder: strings => strings.home.placeholder,
};

export const homeRoutes = [
  {...homeRoute, roles: ['dentist'], icon: 'tooth-outline'},
  {...homeRoute, roles: LAB_ROLES, icon: 'inbox-arrow-down-outline'},
];
