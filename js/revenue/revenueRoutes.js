import {RevenueMonthScreen} from './RevenueMonthScreen';
import {RevenueScreen} from './RevenueScreen';

const sharedOptions = {
  roles: ['technician'],
  parentTab: 'Reports',
  isFullWidth: true,
  getTitle: strings => strings.revenue.menuLabel,
};

export const revenueRoutes = [
  {...sharedOptions, name: 'Revenue', path: 'revenue', component: RevenueScreen, icon: 'cash-multiple'},
  {...sharedOptions, name: 'RevenueMonth', path: 'revenue/:month', component: RevenueMonthScreen},
];
