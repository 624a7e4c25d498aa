import {goOffline, refuseCallable, resolveCallable, suspendReads} from '../network.mjs';
import {clickButton, clickRadio, closeSheet, openScreen, waitForRole} from '../steps.mjs';
import {EMAILS} from './emails.mjs';

export function getLabFlows({catalogue, common, employees, reports, revenue}) {
  return [
    {
      email: EMAILS.labOwner,
      scenes: {
        'catalogue-list': [openScreen('/catalogue')],
        'catalogue-item': [openScreen('/catalogue/northlight-zirconiaCrown')],
        'catalogue-delete-sheet': [
          openScreen('/catalogue/northlight-metalCeramicCrown'),
          clickButton(catalogue.deleteItem),
        ],
        'catalogue-new-item-invalid': [closeSheet, openScreen('/catalogue/new'), clickButton(common.save)],
        'employees-list': [openScreen('/employees')],
        'employees-new-invite-sheet': [
          resolveCallable('createInviteCode', {code: 'TEAM4N7H'}),
          clickButton(employees.invite),
          waitForRole('dialog'),
        ],
        'employees-revoke-sheet': [closeSheet, clickButton(employees.revoke)],
        'employee-detail': [closeSheet, openScreen('/employees/ines')],
        'employee-remove-sheet': [clickButton(employees.remove)],
        'employee-detail-empty': [closeSheet, openScreen('/employees/sam')],
        'reports-owner': [openScreen('/reports')],
        'reports-settings-sheet': [clickButton(reports.settings)],
        'revenue-history': [closeSheet, openScreen('/revenue')],
        'revenue-month': [clickButton(new RegExp(revenue.caseCount('\\d+')))],
        'reports-error': [
          openScreen('/reports'),
          refuseCallable('getLabReport', {errorCode: 'server-unreachable'}),
          clickRadio(reports.periods[12]),
        ],
        'reports-offline': [goOffline],
      },
    },
    {
      email: EMAILS.labOwner,
      isLoading: true,
      scenes: {
        'reports-loading': [suspendReads, openScreen('/reports')],
        'revenue-loading': [openScreen('/revenue')],
        'catalogue-loading': [openScreen('/catalogue')],
        'employees-loading': [openScreen('/employees')],
      },
    },
    {
      email: EMAILS.newLabOwner,
      scenes: {
        'home-owner-empty': [],
        'catalogue-empty': [openScreen('/catalogue')],
        'employees-empty': [openScreen('/employees')],
        'reports-empty': [openScreen('/reports')],
        'revenue-empty': [openScreen('/revenue')],
        'profile-owner': [openScreen('/profile')],
      },
    },
    {
      email: EMAILS.employee,
      scenes: {
        'case-employee-overdue': [openScreen('/cases/overdue-onlay')],
        'chat-employee': [openScreen('/cases/delayed-bridge/chat')],
        'reports-employee': [openScreen('/reports')],
        'profile-employee': [openScreen('/profile')],
      },
    },
  ];
}
