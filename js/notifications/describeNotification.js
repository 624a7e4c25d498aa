import {STATUS_ICONS, STATUS_TONES} from '../cases/statusAppearance';
import {joinDetails} from '../utilities/joinDetails';

// Every other type is named after a status, and has that status's appearance.
const APPEARANCES_BY_TYPE = {
  amended: {icon: 'file-edit-outline', tone: 'warning'},
  amendmentAcknowledged: {icon: 'file-check-outline', tone: 'success'},
  declined: {icon: 'cancel', tone: 'danger'},
  priceChanged: {icon: 'tag-outline', tone: 'warning'},
  assigned: {icon: 'account-arrow-left-outline', tone: 'info'},
  accountDeleted: {icon: 'account-off-outline', tone: 'danger'},
};

function formatTitleAndDetail({type, actorName, organizationName, parameters}, texts, {formatDate, formatPrice}) {
  switch (type) {
    case 'amended':
    case 'assigned':
      return {title: texts.titles[type](actorName)};
    case 'delayed':
      return {
        title: texts.titles.delayed(organizationName, formatDate(parameters.proposedDueDate)),
        detail: parameters.reason,
      };
    case 'priceChanged':
      return {
        title: texts.titles.priceChanged(formatPrice(parameters.totalPrice, parameters.currency)),
        detail: texts.priceChangedDetail(formatPrice(parameters.estimatedTotalPrice, parameters.currency)),
      };
    case 'accountDeleted':
      return {title: texts.titles.accountDeleted(organizationName), detail: texts.accountDeletedDetail};
    default:
      return {title: texts.titles[type](organizationName), detail: parameters.reason};
  }
}

/** Returns {icon, tone, title, caseLabel, detail?} for notification. */
export function describeNotification(notification, strings, formatters) {
  const {type, patientName, caseNumber} = notification;
  return {
    ...(APPEARANCES_BY_TYPE[type] ?? {icon: STATUS_ICONS[type], tone: STATUS_TONES[type]}),
    ...formatTitleAndDetail(notification, strings.notifications, formatters),
    caseLabel: joinDetails(patientName, strings.cases.caseNumber(caseNumber)),
  };
}
