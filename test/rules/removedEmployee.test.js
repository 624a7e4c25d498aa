import {EventEmitter, once} from 'node:events';
import {onSnapshot} from 'firebase/firestore';
import {CALLERS} from './support/callers';
import {DOCUMENTS} from './support/documents';
import {ASSIGNED_CASE_FILTERS} from './support/queryAccessTable';
import {getOutcome} from './support/requests';
import {setUpRulesProject} from './support/rulesProject';

const {getQuery, getReference, seedDocuments} = setUpRulesProject('demo-rules-removed-employee');

let unsubscribe;

/** Resolves after the first server snapshot of source, to an emitter of its later "snapshot" and "error" events. */
async function openListener(source) {
  const listener = new EventEmitter();
  unsubscribe = onSnapshot(
    source,
    {includeMetadataChanges: true},
    ({metadata}) => listener.emit(metadata.fromCache ? 'cachedSnapshot' : 'snapshot'),
    error => listener.emit('error', error),
  );
  await once(listener, 'snapshot');
  return listener;
}

beforeEach(() => seedDocuments(DOCUMENTS));

afterEach(() => unsubscribe());

describe.each([
  ['a case', () => getReference('assignedEmployee', 'cases/sent'), 'cases/sent'],
  ['the assigned cases', () => getQuery('assignedEmployee', 'cases', ASSIGNED_CASE_FILTERS), 'cases/sent'],
  ['the messages', () => getQuery('assignedEmployee', 'cases/sent/messages'), 'cases/sent/messages/message'],
])('an open listener on %s', (description, getSource, changedPath) => {
  it.each([
    ['receives the next change while the employee is a member', {}, 'allowed'],
    ['ends before the next change once the employee is removed', CALLERS.removedEmployee.documentOverrides, 'denied'],
  ])('%s', async (_behaviour, documentOverrides, expected) => {
    const listener = await openListener(getSource());
    const nextOutcome = getOutcome(once(listener, 'snapshot'));

    await seedDocuments(documentOverrides);
    await seedDocuments({[changedPath]: {...DOCUMENTS[changedPath], updatedAt: new Date()}});

    expect(await nextOutcome).toBe(expected);
  });
});
