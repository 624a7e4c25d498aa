import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {getSide, ROLES} from '../../functions/domain/roles';
import {isQueryIndexed} from './support/queryIndexes';

const APP_DIRECTORY = join(__dirname, '../../js');
const QUERY_FILE_PATTERN = /^(?!services).*\/(?!use)\w+Queries\.js$/;

const ACCOUNTS = ROLES.map(role => ({role, side: getSide(role), orgId: 'orgId', userId: 'userId'}));
const [DENTIST, LAB_OWNER] = ACCOUNTS;

/** The argument lists of each builder whose filters depend on them. Any other builder is called with ids. */
const ARGUMENT_LISTS_BY_BUILDER = {
  getAssignedClosedCasesQuery: [[LAB_OWNER, 'employeeId']],
  getCasesQuery: ACCOUNTS.map(account => [account, {}]),
  getClosedCaseSearchQuery: ACCOUNTS.map(account => [account, 'prefix']),
  getClosedCasesQuery: ACCOUNTS.map(account => [account, 'completed']),
  getCompletedPricesQuery: [['labId'], ['labId', {month: '2027-01'}], ['labId', {month: '2027-01', practiceId: 'id'}]],
  getOpenCasesQuery: ACCOUNTS.map(account => [account]),
  getPatientCasesQuery: [[DENTIST, 'patientId']],
  getUnreadClosedCasesQuery: ACCOUNTS.map(account => [account]),
};

function listCollectionQueries() {
  return readdirSync(APP_DIRECTORY, {recursive: true})
    .filter(path => QUERY_FILE_PATTERN.test(path))
    .flatMap(path => Object.entries(require(join(APP_DIRECTORY, path))))
    .filter(([exportName]) => exportName.endsWith('Query'))
    .flatMap(([builderName, buildQuery]) =>
      (ARGUMENT_LISTS_BY_BUILDER[builderName] ?? [['id', 'id']]).map(argumentList => [
        builderName,
        buildQuery(...argumentList),
      ]),
    )
    .filter(([, definition]) => definition.collectionPath);
}

describe('firestore.indexes.json', () => {
  it.each(listCollectionQueries())('serves %s (case %#)', (builderName, definition) => {
    expect(isQueryIndexed(definition)).toBe(true);
  });
});
