import {buildThreadRows} from '../threadRows';

function getTime(day, hour) {
  return new Date(2027, 2, day, hour).getTime();
}

function buildMessage(id, sentAt, senderId = 'ada') {
  return {id, sentAt, senderId};
}

function buildRows(overrides) {
  return buildThreadRows({messages: [], queuedMessages: [], statusEvents: [], hasEarlier: false, ...overrides});
}

const QUESTION = buildMessage('question', getTime(1, 9));
const ANSWER = buildMessage('answer', getTime(1, 11));
const STATUS_EVENTS = [
  {id: 'sent', at: getTime(1, 8)},
  {id: 'accepted', at: getTime(1, 10)},
];

describe('buildThreadRows', () => {
  it('interleaves messages and status events, oldest first', () => {
    const rows = buildRows({messages: [ANSWER, QUESTION], statusEvents: STATUS_EVENTS});

    expect(rows.map(row => row.id)).toEqual(['sent', 'question', 'accepted', 'answer']);
  });

  it('omits status events that precede the loaded messages', () => {
    const rows = buildRows({messages: [ANSWER, QUESTION], statusEvents: STATUS_EVENTS, hasEarlier: true});

    expect(rows.map(row => row.id)).toEqual(['question', 'accepted', 'answer']);
  });

  it('prefers the queued copy of a message that the listener also lists', () => {
    const queuedAnswer = {...ANSWER, sync: {state: 'queued'}};

    const rows = buildRows({messages: [ANSWER], queuedMessages: [queuedAnswer]});

    expect(rows.map(row => row.message)).toEqual([queuedAnswer]);
  });

  it('keeps a queued message last, on the same day, when the device clock is behind', () => {
    const rows = buildRows({messages: [buildMessage('newest', getTime(2, 9))], queuedMessages: [QUESTION]});

    expect(rows.at(-1)).toMatchObject({id: 'question', isFirstOfDay: false});
  });

  it('starts a day at local midnight', () => {
    const messages = [buildMessage('midnight', getTime(2, 0)), buildMessage('evening', getTime(1, 23)), QUESTION];

    const rows = buildRows({messages});

    expect(rows.map(row => row.isFirstOfDay)).toEqual([true, false, true]);
  });

  it('flags the first of each sender’s consecutive messages', () => {
    const rows = buildRows({messages: [buildMessage('reply', getTime(1, 12), 'kenji'), ANSWER, QUESTION]});

    expect(rows.map(row => row.isFirstOfSender)).toEqual([true, false, true]);
  });
});
