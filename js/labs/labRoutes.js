import {ConnectLabScreen} from './ConnectLabScreen';
import {LabDetailScreen} from './LabDetailScreen';
import {LabsScreen} from './LabsScreen';

const roles = ['dentist'];

export const labRoutes = [
  {
    name: 'Labs',
    path: 'labs',
    component: LabsScreen,
    roles,
    icon: 'flask-outline',
    getTitle: strings => strings.labs.title,
    getPlaceholder: strings => strings.labs.placeholder,
  },
  {
    name: 'ConnectLab',
    path: 'labs/connect',
    component: ConnectLabScreen,
    roles,
    parentTab: 'Labs',
    getTitle: strings => strings.labs.connectLab,
  },
  {
    name: 'LabDetail',
    path: 'labs/:labId',
    component: LabDetailScreen,
    roles,
    parentTab: 'Labs',
    getTitle: strings => strings.labs.lab,
  },
];
