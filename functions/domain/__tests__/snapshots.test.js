import {Timestamp} from 'firebase/firestore';
import {parseSnapshot} from '../snapshots.js';

describe('parseSnapshot', () => {
  it('converts timestamps to epoch milliseconds', () => {
    const fields = {sentAt: Timestamp.fromMillis(1500), closedAt: null, teeth: [36]};

    expect(parseSnapshot({id: 'case', data: () => fields})).toEqual({
      id: 'case',
      sentAt: 1500,
      closedAt: null,
      teeth: [36],
    });
  });

  it('prefers the document id to a stored id field', () => {
    expect(parseSnapshot({id: 'case', data: () => ({id: 'other'})})).toEqual({id: 'case'});
  });

  it('returns null for a missing document', () => {
    expect(parseSnapshot({id: 'case', data: () => undefined})).toBeNull();
  });
});
