import {NotificationsScreen} from './NotificationsScreen';

export const notificationRoutes = [
  {
    name: 'Notifications',
    path: 'notifications',
    component: NotificationsScreen,
    parentTab: 'Home',
    getTitle: strings => strings.notifications.title,
  },
];
