import {createLocalization} from '../../strings/localization';
import {buildOpenSections} from '../openSections';

const {strings} = createLocalization('en');

function buildCase(id, overrides) {
  return {id, status: 'accepted', dueDate: '2027-03-10', proposedDueDate: null, sentAt: 0, updatedAt: 0, ...overrides};
}

function listCaseIds(sections) {
  return sections.flatMap(section => section.cases.map(({id}) => id));
}

it.each([
  ['lab', ['Sent', 'In production', 'Delayed']],
  ['practice', ['Needs your attention', 'Waiting to send', 'Delayed', 'Sent', 'Accepted', 'Drafts']],
])('orders the sections of the %s side', (side, expectedTitles) => {
  const sections = buildOpenSections([], side, strings);

  expect(sections.map(({title}) => title)).toEqual(expectedTitles);
});

it.each([
  ['refused', 'needsAttention'],
  ['recovered', 'needsAttention'],
  ['queued', 'queued'],
  ['sending', 'queued'],
  ['saving', 'draft'],
])('puts a draft whose sync state is %s in the section %s', (state, expectedId) => {
  const draft = buildCase('draft', {status: 'draft', sync: {state}});

  const sections = buildOpenSections([draft], 'practice', strings);

  expect(sections.filter(({count}) => count > 0)).toMatchObject([{id: expectedId, count: 1}]);
});

it.each([
  ['the earlier due date', {dueDate: '2027-03-09'}, {}],
  [
    'the earlier proposed date',
    {proposedDueDate: '2027-03-12'},
    {dueDate: '2027-03-01', proposedDueDate: '2027-03-15'},
  ],
  ['the earlier send on the same due date', {sentAt: 1}, {sentAt: 2}],
  ['the draft that changed last', {status: 'draft', dueDate: null, updatedAt: 2}, {status: 'draft', updatedAt: 1}],
])('lists %s first', (description, firstFields, secondFields) => {
  const cases = [buildCase('second', secondFields), buildCase('first', firstFields)];

  const sections = buildOpenSections(cases, 'practice', strings);

  expect(listCaseIds(sections)).toEqual(['first', 'second']);
});
