import {OWNER_ROLES} from '../../functions/domain/roles';
import {LockedPaywallScreen} from './LockedPaywallScreen';
import {RenewalScreen} from './RenewalScreen';

const getTitle = strings => strings.subscription.title;

export const lockedSubscriptionRoutes = [{name: 'Paywall', component: LockedPaywallScreen, getTitle}];

export const subscriptionRoutes = [
  {
    name: 'Paywall',
    path: 'subscription',
    component: RenewalScreen,
    roles: OWNER_ROLES,
    parentTab: 'Profile',
    isFullWidth: true,
    getTitle,
  },
];
