import {deleteDoc, getDocFromServer, setDoc, updateDoc} from 'firebase/firestore';
import {LAB_VISIBLE_STATUSES} from '../../functions/domain/caseStatus';
import {MAX_LINE_COUNT, MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_PHOTO_COUNT} from '../../functions/domain/limits';
import {ENCLOSURES, REMAKE_REASONS} from '../../functions/domain/prescription';
import {ALL_TEETH} from '../../functions/domain/teeth';
import {buildDraftPhoto, DOCUMENTS, DRAFT_LINE} from './support/documents';
import {
  buildBooleanRows,
  buildEnumRows,
  buildFieldRows,
  buildForbiddenRows,
  buildIdRows,
  buildSearchPrefixRows,
  buildSubsetRows,
  buildTextRows,
  buildTimestampRows,
  getInvalidPhotoPaths,
  omitField,
} from './support/fieldRows';
import {getOutcome} from './support/requests';
import {setUpRulesProject} from './support/rulesProject';

const PATH = 'cases/draft';
const DRAFT = DOCUMENTS[PATH];
const MAX_LINES = Array(MAX_LINE_COUNT).fill(DRAFT_LINE);
const MAX_PHOTOS = Array(MAX_PHOTO_COUNT).fill(buildDraftPhoto());

const {getReference, seedDocuments} = setUpRulesProject('demo-rules-cases');

function saveDraft(fields, path = PATH) {
  return getOutcome(setDoc(getReference('dentist', path), fields));
}

describe('saving a draft', () => {
  beforeEach(() => seedDocuments({[PATH]: DRAFT}));

  it.each([
    ...['labId', 'patientId'].flatMap(buildIdRows),
    ...['labName', 'patientName', 'scanReference'].flatMap(field => buildTextRows(field, MAX_NAME_LENGTH)),
    ...buildTextRows('notes', MAX_NOTES_LENGTH),
    ...buildSubsetRows('teeth', ALL_TEETH),
    ...buildSubsetRows('enclosures', ENCLOSURES),
    ...buildFieldRows('dueDate', {
      allowed: ['2026-12-31'],
      denied: ['2026-13-01', '2026-12-32', '31/12/2026', '', new Date(0)],
    }),
    ...buildBooleanRows('disinfected'),
    ...buildSearchPrefixRows(),
    ...['createdAt', 'updatedAt'].flatMap(buildTimestampRows),
    ...buildFieldRows('draftLines', {denied: [[...MAX_LINES, DRAFT_LINE], 'line']}),
    ...buildFieldRows('draftPhotos', {denied: [[...MAX_PHOTOS, buildDraftPhoto()], {}]}),
    ...buildFieldRows('status', {denied: LAB_VISIBLE_STATUSES}),
    ...buildForbiddenRows({
      practiceId: 'otherPractice',
      dentistId: 'otherDentist',
      assigneeId: 'assignedEmployee',
      caseNumber: 1,
      totalPrice: 1,
    }),
  ])('$title is $expected', async ({changes, expected}) => {
    expect(await saveDraft({...DRAFT, ...changes})).toBe(expected);
  });

  it.each([
    ...buildIdRows('caseId'),
    ...buildFieldRows('caseNumber', {allowed: [1], denied: ['1']}),
    ...buildEnumRows('reason', [null, ...REMAKE_REASONS]),
    ...buildForbiddenRows({extra: 1}),
  ])('remakeOf with $title is $expected', async ({changes, expected}) => {
    expect(await saveDraft({...DRAFT, remakeOf: {...DRAFT.remakeOf, ...changes}})).toBe(expected);
  });

  it.each(Object.keys(DRAFT))('omitting %s is denied', async field => {
    expect(await saveDraft(omitField(DRAFT, field))).toBe('denied');
  });

  it('allows a draft with nothing chosen', async () => {
    const emptyFields = {labId: null, labName: '', patientId: null, patientName: '', dueDate: null, remakeOf: null};

    expect(await saveDraft({...DRAFT, ...emptyFields, teeth: [], draftLines: [], draftPhotos: []})).toBe('allowed');
  });

  it('stays within the expression limit with the most lines and photos', async () => {
    expect(await saveDraft({...DRAFT, draftLines: MAX_LINES, draftPhotos: MAX_PHOTOS})).toBe('allowed');
  });

  it.each(getInvalidPhotoPaths('draft'))('denies the storagePath %j', async storagePath => {
    expect(await saveDraft({...DRAFT, draftPhotos: [buildDraftPhoto(storagePath)]})).toBe('denied');
  });

  it.each([...MAX_PHOTOS.keys()])("denies another case's storagePath at index %i", async index => {
    const draftPhotos = MAX_PHOTOS.with(index, buildDraftPhoto('cases/other/photo.jpg'));

    expect(await saveDraft({...DRAFT, draftPhotos})).toBe('denied');
  });

  it('denies a caseId that holds pattern syntax', async () => {
    expect(await saveDraft(DRAFT, 'cases/.+')).toBe('denied');
  });

  it('denies a replay over the case after it was sent', async () => {
    await seedDocuments({[PATH]: DOCUMENTS['cases/sent']});

    expect(await saveDraft(DRAFT)).toBe('denied');
  });

  it("denies replacing another practice's draft", async () => {
    await seedDocuments({[PATH]: {...DRAFT, practiceId: 'otherPractice', dentistId: 'otherDentist'}});

    expect(await saveDraft(DRAFT)).toBe('denied');
  });
});

describe.each([
  ['dentist', 'allowed'],
  ['labOwner', 'denied'],
])('a missing case, for %s', (callerName, expected) => {
  it(`a get is ${expected}`, async () => {
    expect(await getOutcome(getDocFromServer(getReference(callerName, 'cases/missing')))).toBe(expected);
  });

  it(`a replayed delete is ${expected}`, async () => {
    expect(await getOutcome(deleteDoc(getReference(callerName, 'cases/missing')))).toBe(expected);
  });
});

describe("updating a sent case's photo", () => {
  function updatePhoto(changes) {
    return getOutcome(updateDoc(getReference('dentist', 'cases/sent/photos/photo'), changes));
  }

  beforeEach(() => seedDocuments(DOCUMENTS));

  it.each([
    ...buildEnumRows('uploadState', ['pending', 'uploaded', 'failed']),
    ...buildForbiddenRows({storagePath: 'cases/sent/other.jpg', extra: 1}),
  ])('$title is $expected', async ({changes, expected}) => {
    expect(await updatePhoto(changes)).toBe(expected);
  });

  it('is denied to a dentist who did not prescribe the case', async () => {
    await seedDocuments({'cases/sent': {...DOCUMENTS['cases/sent'], dentistId: 'otherDentist'}});

    expect(await updatePhoto({uploadState: 'uploaded'})).toBe('denied');
  });
});
