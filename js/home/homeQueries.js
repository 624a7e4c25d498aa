import {CLOSED_STATUSES} from '../../functions/domain/caseStatus';
import {getSidePrefix} from '../../functions/domain/search';
import {getCasesQuery} from '../cases/caseQueries';

// With the account and the notifications, these limits keep Home within 60 reads beyond its open cases.
const CLOSED_PAGE_SIZE = 12;
const UNREAD_CLOSED_LIMIT = 10;
// Loading a page reads the previous page again, so one step of a search reads at most 100 documents.
const SEARCH_PAGE_SIZE = 50;
const NEWEST_FIRST = [['updatedAt', 'desc']];

export function getClosedCasesQuery(account, status) {
  return getCasesQuery(account, {
    statuses: [status],
    orderBy: NEWEST_FIRST,
    limit: CLOSED_PAGE_SIZE,
    isPersisted: true,
  });
}

export function getUnreadClosedCasesQuery(account) {
  return getCasesQuery(account, {
    statuses: CLOSED_STATUSES,
    filters: [[`unreadCounts.${account.side}`, '>', 0]],
    limit: UNREAD_CLOSED_LIMIT,
    isPersisted: true,
  });
}

export function getClosedCaseSearchQuery(account, prefix) {
  return getCasesQuery(account, {
    statuses: CLOSED_STATUSES,
    filters: [['searchPrefixes', 'array-contains-any', [prefix, getSidePrefix(account.side, prefix)]]],
    orderBy: NEWEST_FIRST,
    limit: SEARCH_PAGE_SIZE,
  });
}
