import {deleteDoc, setDoc, updateDoc} from 'firebase/firestore';
import {MAX_NAME_LENGTH, MAX_TURNAROUND_DAYS, MAX_UNIT_PRICE} from '../../functions/domain/limits';
import {PRICING_UNITS, RESTORATION_TYPES} from '../../functions/domain/serviceItem';
import {DOCUMENTS} from './support/documents';
import {
  buildBooleanRows,
  buildEnumRows,
  buildFieldRows,
  buildForbiddenRows,
  buildIntegerRows,
  buildRequiredTextRows,
  buildTextRows,
  omitField,
} from './support/fieldRows';
import {getOutcome} from './support/requests';
import {setUpRulesProject} from './support/rulesProject';

const PATH = 'serviceItems/crown';
const ITEM = DOCUMENTS[PATH];

const {getReference, seedDocuments} = setUpRulesProject('demo-rules-service-items');

function saveItem(fields) {
  return getOutcome(setDoc(getReference('labOwner', PATH), fields));
}

describe.each([
  ['creating', null],
  ['updating', ITEM],
])('%s a service item', (_operation, storedItem) => {
  beforeEach(() => seedDocuments({[PATH]: storedItem}));

  it.each([
    ...buildRequiredTextRows('name', MAX_NAME_LENGTH),
    ...buildEnumRows('restorationType', RESTORATION_TYPES),
    ...buildTextRows('material', MAX_NAME_LENGTH),
    ...buildIntegerRows('unitPrice', 0, MAX_UNIT_PRICE),
    ...buildEnumRows('pricingUnit', PRICING_UNITS),
    ...buildIntegerRows('turnaroundDays', 1, MAX_TURNAROUND_DAYS),
    ...buildFieldRows('turnaroundDays', {allowed: [null]}),
    ...buildBooleanRows('active'),
    ...buildFieldRows('hasCases', {allowed: [false], denied: [true, null]}),
    ...buildForbiddenRows({labId: 'otherLab', extra: 1}),
  ])('$title is $expected', async ({changes, expected}) => {
    expect(await saveItem({...ITEM, ...changes})).toBe(expected);
  });

  it.each(Object.keys(ITEM))('omitting %s is denied', async field => {
    expect(await saveItem(omitField(ITEM, field))).toBe('denied');
  });
});

describe('a service item with cases', () => {
  beforeEach(() => seedDocuments({[PATH]: {...ITEM, hasCases: true}}));

  it('can be deactivated', async () => {
    expect(await getOutcome(updateDoc(getReference('labOwner', PATH), {active: false}))).toBe('allowed');
  });

  it('cannot be deleted', async () => {
    expect(await getOutcome(deleteDoc(getReference('labOwner', PATH)))).toBe('denied');
  });

  it.each([
    ['reset', {...ITEM, hasCases: false}],
    ['removed', ITEM],
  ])('cannot have hasCases %s', async (description, fields) => {
    expect(await saveItem(fields)).toBe('denied');
  });
});

it("denies moving another lab's service item into the caller's lab", async () => {
  await seedDocuments({[PATH]: {...ITEM, labId: 'otherLab'}});

  expect(await saveItem(ITEM)).toBe('denied');
});
