import {calendarRoutes} from '../calendar/calendarRoutes';
import {caseRoutes} from '../cases/caseRoutes';
import {catalogueRoutes} from '../catalogue/catalogueRoutes';
import {chatRoutes} from '../chat/chatRoutes';
import {employeeRoutes} from '../employees/employeeRoutes';
import {homeRoutes} from '../home/homeRoutes';
import {labRoutes} from '../labs/labRoutes';
import {notificationRoutes} from '../notifications/notificationRoutes';
import {patientRoutes} from '../patients/patientRoutes';
import {prescriptionRoutes} from '../prescription/prescriptionRoutes';
import {lockedProfileRoutes, profileRoutes} from '../profile/profileRoutes';
import {reportRoutes} from '../reports/reportRoutes';
import {revenueRoutes} from '../revenue/revenueRoutes';
import {lockedSubscriptionRoutes, subscriptionRoutes} from '../subscription/subscriptionRoutes';

/**
 * Every screen of a subscribed account, in menu order. A route has:
 *
 *   name, component, path   The path is the web address and the deep link.
 *   getTitle(strings)       The menu label and the page title. It never contains a patient's name.
 *   roles                   The roles that have the screen. The default is all.
 *   parentTab               The tab that a pushed screen belongs to. A route without it is a tab.
 *   icon                    A tab's icon. On a pushed screen, it adds the screen to the side menu.
 *   Badge                   A component that renders a tab's unread count.
 *   getPlaceholder(strings) {title, message} for the empty detail pane beside a tab. Without it, the tab fills the window.
 *   isFullWidth             Hides the list pane in the wide layout.
 */
export const MAIN_ROUTES = [
  ...homeRoutes,
  ...calendarRoutes,
  ...notificationRoutes,
  ...prescriptionRoutes,
  ...caseRoutes,
  ...chatRoutes,
  ...patientRoutes,
  ...labRoutes,
  ...catalogueRoutes,
  ...employeeRoutes,
  ...reportRoutes,
  ...revenueRoutes,
  ...profileRoutes,
  ...subscriptionRoutes,
];

/** The screens of an account without an active subscription. */
export const LOCKED_ROUTES = [...lockedSubscriptionRoutes, ...lockedProfileRoutes];
