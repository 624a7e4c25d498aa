import {PrescriptionScreen} from './PrescriptionScreen';

export const prescriptionRoutes = [
  {
    name: 'Prescription',
    path: 'prescriptions/:caseId',
    component: PrescriptionScreen,
    roles: ['dentist'],
    parentTab: 'Home',
    isFullWidth: true,
    getTitle: strings => strings.prescription.title,
  },
];
