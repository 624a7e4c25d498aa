import {PatientHistoryScreen} from './history/PatientHistoryScreen';
import {PatientsScreen} from './PatientsScreen';

const roles = ['dentist'];

export const patientRoutes = [
  {
    name: 'Patients',
    path: 'patients',
    component: PatientsScreen,
    roles,
    icon: 'account-multiple-outline',
    getTitle: strings => strings.patients.title,
    getPlaceholder: strings => strings.patients.placeholder,
  },
  {
    name: 'PatientHistory',
    path: 'patients/:patientId',
    component: PatientHistoryScreen,
    roles,
    parentTab: 'Patients',
    getTitle: strings => strings.patients.history,
  },
];
