import {clickButton, closeSheet, openScreen, scrollToText, waitForRole} from '../steps.mjs';
import {EMAILS} from './emails.mjs';

const TEMPLATE_NAME = 'Full-mouth rehabilitation at an increased vertical dimension';

export function getExtremeFlows({caseDetail, common, prescription, revenue}) {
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
        'prescription-templates-sheet-extreme': [closeSheet, clickButton(prescription.templates.manage)],
        // The blocked deletion applies locally, but its confirmation stays open.
        'prescription-templates-sheet-empty': [
          clickButton(prescription.templates.delete(TEMPLATE_NAME)),
          waitForRole('dialog', prescription.templates.deleteTitle(TEMPLATE_NAME)),
          clickButton(common.delete),
          clickButton(common.cancel),
        ],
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
