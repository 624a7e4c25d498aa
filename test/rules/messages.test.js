import {setDoc} from 'firebase/firestore';
import {CLOSED_STATUSES, OPEN_STATUSES} from '../../functions/domain/caseStatus';
import {DAY_MS} from '../../functions/domain/dates';
import {CHAT_OPEN_DAYS_AFTER_CLOSE, MAX_MESSAGE_LENGTH, MAX_PHOTO_EDGE_PIXELS} from '../../functions/domain/limits';
import {buildMessage, DOCUMENTS, MESSAGE_PHOTO} from './support/documents';
import {
  buildFieldRows,
  buildForbiddenRows,
  buildIntegerRows,
  buildRequiredTextRows,
  getInvalidPhotoPaths,
  omitField,
} from './support/fieldRows';
import {getOutcome} from './support/requests';
import {setUpRulesProject} from './support/rulesProject';

const CASE_PATH = 'cases/sent';
const MESSAGE_PATH = 'cases/sent/messages/message';

const {getReference, seedDocuments} = setUpRulesProject('demo-rules-messages');

function sendMessage(fields) {
  return getOutcome(setDoc(getReference('dentist', MESSAGE_PATH), fields));
}

function seedCase(overrides) {
  return seedDocuments({[CASE_PATH]: {...DOCUMENTS[CASE_PATH], ...overrides}});
}

beforeEach(() => seedDocuments({[CASE_PATH]: DOCUMENTS[CASE_PATH], [MESSAGE_PATH]: null}));

describe('a text message', () => {
  it.each([
    ...buildRequiredTextRows('text', MAX_MESSAGE_LENGTH),
    ...buildFieldRows('text', {allowed: ['Two\nlines'], denied: [null]}),
    ...buildForbiddenRows({
      caseId: 'draft',
      senderId: 'labOwner',
      senderName: 'Kenji Mori',
      senderSide: 'lab',
      photoWidth: 800,
      photoHeight: 600,
      sentAt: new Date(0),
      readAt: new Date(0),
      extra: 1,
    }),
  ])('$title is $expected', async ({changes, expected}) => {
    expect(await sendMessage(buildMessage('dentist', changes))).toBe(expected);
  });

  it.each(Object.keys(buildMessage('dentist')))('omitting %s is denied', async field => {
    expect(await sendMessage(omitField(buildMessage('dentist'), field))).toBe('denied');
  });

  it('cannot be replaced by its sender', async () => {
    await seedDocuments({[MESSAGE_PATH]: buildMessage('dentist')});

    expect(await sendMessage(buildMessage('dentist', {text: 'Edited'}))).toBe('denied');
  });
});

describe('a photo message', () => {
  it.each([
    ...buildFieldRows('text', {allowed: [null, 'Shade tab']}),
    ...buildFieldRows('photoPath', {denied: [null, ...getInvalidPhotoPaths('sent')]}),
    ...buildIntegerRows('photoWidth', 1, MAX_PHOTO_EDGE_PIXELS),
    ...buildIntegerRows('photoHeight', 1, MAX_PHOTO_EDGE_PIXELS),
  ])('$title is $expected', async ({changes, expected}) => {
    expect(await sendMessage(buildMessage('dentist', {...MESSAGE_PHOTO, ...changes}))).toBe(expected);
  });
});

describe('the chat window', () => {
  it.each(OPEN_STATUSES)('is open while the case is %s', async status => {
    await seedCase({status});

    expect(await sendMessage(buildMessage('dentist'))).toBe('allowed');
  });

  it('is closed while the case is a draft', async () => {
    await seedCase({status: 'draft'});

    expect(await sendMessage(buildMessage('dentist'))).toBe('denied');
  });

  describe.each(CLOSED_STATUSES)('of a %s case', status => {
    it.each([
      [CHAT_OPEN_DAYS_AFTER_CLOSE - 0.1, 'allowed'],
      [CHAT_OPEN_DAYS_AFTER_CLOSE + 0.1, 'denied'],
    ])('a message after %d days is %s', async (dayCount, expected) => {
      await seedCase({status, closedAt: new Date(Date.now() - dayCount * DAY_MS)});

      expect(await sendMessage(buildMessage('dentist'))).toBe(expected);
    });
  });
});
