import {showPrintedPage} from '../browserSteps.mjs';
import {goOffline, suspendReads} from '../network.mjs';
import {clickButton, closeSheet, openScreen, scrollToText} from '../steps.mjs';
import {EMAILS} from './emails.mjs';

export function getCaseFlows({caseDetail, photos, print}) {
  return [
    {
      email: EMAILS.dentist,
      scenes: {
        'case-dentist-delayed': [openScreen('/cases/delayed-bridge')],
        'case-chart-and-notes': [scrollToText(caseDetail.notes)],
        'case-photo-viewer': [clickButton(photos.photoOfTotal(2, 3))],
        'case-print-sheet': [closeSheet, clickButton(print.action)],
        'case-amend': [closeSheet, openScreen('/cases/delayed-bridge/lines/line-0')],
        'case-dentist-sent': [openScreen('/cases/sent-veneers')],
        'case-cancel-sheet': [clickButton(caseDetail.cancel.action)],
        'case-dentist-declined': [closeSheet, openScreen('/cases/declined-partial')],
        'case-change-lab-sheet': [clickButton(caseDetail.changeLab.action)],
        'case-dentist-completed': [closeSheet, openScreen('/cases/completed-crown')],
        'case-remake-sheet': [clickButton(caseDetail.remake.action)],
        'case-dentist-cancelled': [closeSheet, openScreen('/cases/cancelled-guard')],
        'case-primary-teeth': [openScreen('/cases/primary-crown'), scrollToText(caseDetail.patient)],
        'case-error': [openScreen('/cases/unknown')],
        'case-offline': [goOffline, openScreen('/cases/full-denture')],
      },
    },
    {
      email: EMAILS.labOwner,
      scenes: {
        'case-owner-remake': [openScreen('/cases/remake-crown')],
        'case-decline-sheet-invalid': [clickButton(caseDetail.decline.action), clickButton(caseDetail.decline.confirm)],
        'case-accept-error': [closeSheet, clickButton(caseDetail.accept)],
        'case-owner-amended': [openScreen('/cases/amended-shade')],
      },
    },
    {
      email: EMAILS.labOwner,
      scenes: {
        'case-owner-delayed': [openScreen('/cases/delayed-bridge')],
        'case-delay-sheet': [clickButton(caseDetail.delay.action)],
        'case-complete-sheet': [closeSheet, clickButton(caseDetail.complete.action)],
      },
    },
    {
      email: EMAILS.labOwner,
      isFullPage: true,
      scenes: {
        'case-printed-page': [
          openScreen('/cases/delayed-bridge'),
          clickButton(print.action),
          showPrintedPage(print.printOrSave),
        ],
      },
    },
    {
      email: EMAILS.dentist,
      isLoading: true,
      scenes: {
        'case-loading': [suspendReads, openScreen('/cases/read-only-chat')],
        'chat-loading': [openScreen('/cases/delayed-bridge/chat')],
        'notifications-loading': [openScreen('/notifications')],
        'patient-history-loading': [openScreen('/patients/harbour-P-1042')],
      },
    },
  ];
}
