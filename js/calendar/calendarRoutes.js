import {CalendarScreen} from './CalendarScreen';

export const calendarRoutes = [
  {
    name: 'Calendar',
    path: 'calendar',
    component: CalendarScreen,
    parentTab: 'Home',
    getTitle: strings => strings.calendar.title,
  },
];
