import {clickButton, openScreen, scrollToText} from '../steps.mjs';
import {EMAILS} from './emails.mjs';

export function getExtremeFlows({caseDetail, prescription, revenue}) {
  return [
    {
      email: EMAILS.extremeDentist,
      scenes: {
        'home-dentist-extreme': [],
        'case-dentist-extreme': [openScreen('/cases/extreme-sent')],
        'case-chart-extreme': [scrollToText(caseDetail.notes)],
        'chat-extreme': [openScreen('/cases/extreme-sent/chat')],
        'labs-detail-extreme': [openScreen('/labs/extreme-lab')],
        'profile-extreme': [openScreen('/profile')],
        'prescription-review-extreme': [openScreen('/prescriptions/extreme-draft')],
        'prescription-restoration-extreme': [clickButton(prescription.editSection(prescription.restorations))],
        'prescription-split-sheet-extreme': [clickButton(prescription.splitLine)],
      },
    },
    {
      email: EMAILS.extremeLabOwner,
      scenes: {
        'home-owner-extreme': [],
        'catalogue-extreme': [openScreen('/catalogue')],
        'revenue-history-extreme': [openScreen('/revenue')],
        'revenue-month-extreme': [clickButton(revenue.caseCount(1))],
      },
    },
  ];
}
