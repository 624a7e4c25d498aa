import {clickButton, closeSheet, fillField, fillSearch, openScreen, waitForText} from '../steps.mjs';
import {EMAILS} from './emails.mjs';

export function getPracticeFlows({common, home, labs, patients}) {
  return [
    {
      email: EMAILS.dentist,
      scenes: {
        'labs-list': [openScreen('/labs')],
        'labs-detail': [openScreen('/labs/northlight')],
        'labs-connect': [openScreen('/labs/connect')],
        'labs-connect-invalid': [clickButton(new RegExp(`^${labs.connect}$`))],
        'patient-history': [openScreen('/patients/harbour-P-1042')],
        'patient-edit-sheet': [clickButton(patients.editPatient)],
        'patient-delete-sheet': [closeSheet, clickButton(patients.deletePatient)],
        'patients-list': [closeSheet, openScreen('/patients')],
        'patients-no-results': [fillSearch('zzyzx'), waitForText(common.noResultsTitle)],
        'patient-new-sheet-invalid': [
          fillSearch(''),
          clickButton(patients.newPatient),
          clickButton(patients.savePatient),
        ],
        'patient-duplicate': [fillField(patients.fullName, 'Maria Santos')],
        'patient-discard-sheet': [clickButton(common.close)],
      },
    },
    {
      email: EMAILS.newDentist,
      scenes: {
        'home-dentist-empty': [],
        'patients-empty': [openScreen('/patients')],
        'labs-empty': [openScreen('/labs')],
        'prescription-patient-empty': [openScreen('/'), clickButton(home.newPrescription)],
      },
    },
  ];
}
