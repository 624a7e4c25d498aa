import {goOffline} from '../network.mjs';
import {clickButton, clickControl, clickRadio, closeSheet, fillSearch, openScreen, waitForText} from '../steps.mjs';
import {EMAILS} from './emails.mjs';

export function getHomeFlows({calendar, common, home}) {
  return [
    {
      email: EMAILS.dentist,
      scenes: {
        'home-dentist': [],
        'home-search': [fillSearch('maria')],
        'home-no-results': [fillSearch('zzyzx'), waitForText(common.noResultsTitle)],
        'calendar-dentist': [fillSearch(''), openScreen('/calendar')],
        'notifications-dentist': [openScreen('/notifications')],
        'home-dentist-offline': [openScreen('/'), goOffline],
      },
    },
    {
      email: EMAILS.labOwner,
      scenes: {
        'home-owner': [],
        'home-assign-sheet': [clickButton(`${home.assign} ·`)],
        'home-assignee-filter-sheet': [closeSheet, clickButton(home.filterByAssignee)],
        'home-filter-no-results': [clickRadio('Theo Baptiste'), clickControl('checkbox', home.counters.new)],
        'calendar-owner': [clickButton(home.showAll), openScreen('/calendar'), clickButton(calendar.nextWeek)],
        'notifications-owner': [openScreen('/notifications')],
        'home-owner-offline': [openScreen('/'), goOffline],
      },
    },
    {
      email: EMAILS.employee,
      scenes: {
        'home-employee': [],
        'notifications-employee': [openScreen('/notifications')],
      },
    },
    {
      email: EMAILS.newEmployee,
      scenes: {
        'home-employee-empty': [],
        'calendar-empty': [openScreen('/calendar')],
        'notifications-empty': [openScreen('/notifications')],
      },
    },
  ];
}
