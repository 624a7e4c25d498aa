import {HomeScreen} from './HomeScreen';

export const homeRoutes = [
  {name: 'Home', path: '', component: HomeScreen, getTitle: strings => strings.home.tab, icon: 'tooth-outline'},
];
