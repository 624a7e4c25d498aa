import {dirname} from 'node:path/posix';
import {
  deleteDoc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {CALLERS} from './support/callers';
import {DOCUMENT_ACCESS_TABLE} from './support/documentAccessTable';
import {DOCUMENTS} from './support/documents';
import {QUERY_ACCESS_TABLE} from './support/queryAccessTable';
import {getOutcome} from './support/requests';
import {fetchUnevaluatedExpressions} from './support/ruleCoverage';
import {RULES, setUpRulesProject} from './support/rulesProject';

const {coverageUrl, getQuery, getReference, seedDocuments} = setUpRulesProject('demo-rules-access');

describe.each(Object.entries(CALLERS))('%s', (callerName, {userId, documentOverrides}) => {
  const documents = {...DOCUMENTS, ...documentOverrides};
  const getExpectedOutcome = (allowedCallers = []) => (allowedCallers.includes(callerName) ? 'allowed' : 'denied');

  beforeAll(() => seedDocuments(documents));

  describe.each(DOCUMENT_ACCESS_TABLE)('reading $path', row => {
    it(`is ${getExpectedOutcome(row.get)} to get it`, async () => {
      const outcome = await getOutcome(getDocFromServer(getReference(callerName, row.path)));

      expect(outcome).toBe(getExpectedOutcome(row.get));
    });

    it(`is ${getExpectedOutcome(row.list)} to list its whole collection`, async () => {
      const outcome = await getOutcome(getDocsFromServer(getQuery(callerName, dirname(row.path))));

      expect(outcome).toBe(getExpectedOutcome(row.list));
    });
  });

  describe.each(QUERY_ACCESS_TABLE)('querying %s (%s)', (collectionPath, _title, filters, allowedCallers) => {
    it.each([
      ['list', getDocsFromServer],
      ['count', getCountFromServer],
    ])(`is ${getExpectedOutcome(allowedCallers)} to %s the result`, async (_operation, runQuery) => {
      const outcome = await getOutcome(runQuery(getQuery(callerName, collectionPath, filters)));

      expect(outcome).toBe(getExpectedOutcome(allowedCallers));
    });
  });

  describe.each(DOCUMENT_ACCESS_TABLE)(
    'writing $path',
    ({path, changes, buildFields = () => DOCUMENTS[path], ...row}) => {
      afterEach(() => seedDocuments({[path]: documents[path]}));

      it(`is ${getExpectedOutcome(row.create)} to create it`, async () => {
        await seedDocuments({[path]: null});

        const outcome = await getOutcome(setDoc(getReference(callerName, path), buildFields(userId)));

        expect(outcome).toBe(getExpectedOutcome(row.create));
      });

      it(`is ${getExpectedOutcome(row.update)} to update it`, async () => {
        const outcome = await getOutcome(updateDoc(getReference(callerName, path), changes));

        expect(outcome).toBe(getExpectedOutcome(row.update));
      });

      it(`is ${getExpectedOutcome(row.delete)} to delete it`, async () => {
        const outcome = await getOutcome(deleteDoc(getReference(callerName, path)));

        expect(outcome).toBe(getExpectedOutcome(row.delete));
      });
    },
  );
});

describe('the access tables', () => {
  it('include every collection that firestore.rules matches', () => {
    const matchedCollections = [...RULES.matchAll(/match \/(\S+)\/\{\w+\} \{/g)].map(([, name]) => name);

    const testedCollections = DOCUMENT_ACCESS_TABLE.map(({path}) => path.split('/').at(-2));

    expect(new Set(testedCollections)).toEqual(
      new Set([...matchedCollections, 'caseCounters', 'rateLimits', 'usedReceipts']),
    );
  });

  // This test reads the coverage of the requests above, so it must stay last and fails when run alone.
  it('evaluate every expression in firestore.rules', async () => {
    expect(await fetchUnevaluatedExpressions(coverageUrl)).toEqual([]);
  });
});
