import {LAB_ROLES} from '../../functions/domain/roles';
import {ReportsScreen} from './ReportsScreen';

export const reportRoutes = [
  {
    name: 'Reports',
    path: 'reports',
    component: ReportsScreen,
    roles: LAB_ROLES,
    icon: 'chart-bar',
    getTitle: strings => strings.reports.title,
  },
];
