import {denyCamera} from '../browserSteps.mjs';
import {acknowledgeTransactions, goOffline, refuseCallable} from '../network.mjs';
import {
  attachPhoto,
  clickButton,
  clickRadio,
  clickTooth,
  closeSheet,
  fillSearch,
  openScreen,
  scrollToText,
  waitForText,
} from '../steps.mjs';
import {EMAILS} from './emails.mjs';

export function getPrescriptionFlows({cases, home, photos, prescription, restorations, validation}) {
  const clickNext = clickButton(new RegExp(`^${prescription.next}$`));
  return [
    {
      email: EMAILS.dentist,
      scenes: {
        'prescription-patient': [clickButton(home.newPrescription)],
        'prescription-teeth-invalid': [fillSearch('Maria Santos'), clickButton('Maria Santos'), clickNext],
        'prescription-teeth': [
          clickTooth(36),
          clickRadio(prescription.groupKinds.bridge),
          clickTooth(14),
          clickTooth(16),
        ],
        'prescription-restoration': [
          clickNext,
          clickButton(prescription.templates.apply('Posterior zirconia')),
          clickRadio('A2'),
          scrollToText(prescription.templates.title),
        ],
        'prescription-templates-sheet': [clickButton(prescription.templates.manage)],
        'prescription-items-sheet': [closeSheet, clickButton(new RegExp(prescription.allItems('\\d+')))],
        'prescription-shade-zones': [
          closeSheet,
          clickNext,
          clickRadio('Zirconia bridge'),
          clickRadio('A3'),
          clickButton(restorations.addZones),
          scrollToText(restorations.zones.incisalShade),
        ],
        'prescription-remove-zones-sheet': [
          clickRadio(restorations.zones.cervicalShade),
          clickRadio('A4'),
          clickButton(restorations.removeZones),
        ],
        'prescription-design-details': [
          closeSheet,
          clickButton(restorations.designDetails),
          scrollToText(restorations.fields.proximalContact),
        ],
        'prescription-template-name-sheet': [clickButton(prescription.templates.create)],
        'prescription-photos-empty': [closeSheet, clickNext],
        'prescription-camera-denied': [
          attachPhoto(photos.gallery),
          waitForText(photos.attached),
          denyCamera,
          clickButton(photos.camera),
        ],
        'prescription-remove-photo-sheet': [clickButton(photos.removePhoto(1))],
        'prescription-details': [closeSheet, clickNext],
        'prescription-review': [clickNext],
        'prescription-review-offline': [goOffline],
        'prescription-queued': [clickButton(prescription.send), waitForText(cases.backToDraft)],
        'home-queued': [clickButton(prescription.done), scrollToText(cases.willSendWhenOnline)],
      },
    },
    {
      email: EMAILS.dentist,
      scenes: {
        'prescription-draft': [openScreen('/prescriptions/draft-complete')],
        'prescription-delete-sheet': [clickButton(prescription.deleteDraft)],
        'prescription-refused-send': [
          closeSheet,
          acknowledgeTransactions,
          refuseCallable('sendCase', {
            errorCode: 'invalid-input',
            fieldErrors: {'lines.0.serviceItemId': 'item-unavailable'},
          }),
          clickButton(prescription.send),
          waitForText(validation['item-unavailable']),
        ],
        'home-refused-send': [openScreen('/'), scrollToText(cases.notSent)],
      },
    },
    {
      email: EMAILS.dentist,
      scenes: {
        'prescription-review-incomplete': [
          openScreen('/prescriptions/draft-teeth-only'),
          clickNext,
          clickNext,
          clickNext,
        ],
        'prescription-restoration-invalid': [clickButton(prescription.send)],
      },
    },
  ];
}
