import {canAccessCase} from '../caseAccess.js';

const LAB_CASE = {practiceId: 'practice', labId: 'lab', assigneeId: 'assignee'};

describe('canAccessCase', () => {
  it.each([
    [{role: 'dentist', orgId: 'practice'}, 'draft', true],
    [{role: 'dentist', orgId: 'practice'}, 'sent', true],
    [{role: 'dentist', orgId: 'other'}, 'sent', false],
    [{role: 'technician', orgId: 'lab'}, 'draft', false],
    [{role: 'technician', orgId: 'lab'}, 'sent', true],
    [{role: 'technician', orgId: 'other'}, 'sent', false],
    [{role: 'employee', orgId: 'lab', userId: 'assignee'}, 'sent', true],
    [{role: 'employee', orgId: 'lab', userId: 'other'}, 'sent', false],
    [{role: 'employee', orgId: 'other', userId: 'assignee'}, 'completed', false],
  ])('reports %j on a %s case as %s', (member, status, expected) => {
    expect(canAccessCase(member, {...LAB_CASE, status})).toBe(expected);
  });
});
