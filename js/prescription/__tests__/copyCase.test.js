import {buildDraftForAnotherLab, buildRemakeDraft} from '../copyCase';

const LAB_CASE = {id: 'case', caseNumber: 1042, labId: 'lab', patientId: 'patient', dueDate: '2027-01-18'};
const LINE = {
  teeth: [46],
  serviceItemId: 'abutment',
  pricingUnit: 'item',
  quantity: 2,
  shade: 'A3',
  details: {retention: 'screw'},
};

describe('buildRemakeDraft', () => {
  it('orders the same lines from the same lab, linked to the original', () => {
    expect(buildRemakeDraft(LAB_CASE, [LINE], 'fit')).toMatchObject({
      labId: 'lab',
      remakeOf: {caseId: 'case', caseNumber: 1042, reason: 'fit'},
      draftLines: [{teeth: [46], serviceItemId: 'abutment', quantity: 2, shade: 'A3'}],
    });
  });

  it('does not copy the due date', () => {
    expect(buildRemakeDraft(LAB_CASE, [LINE], 'fit')).not.toHaveProperty('dueDate');
  });
});

describe('buildDraftForAnotherLab', () => {
  it('keeps teeth, shades and details, without the lab or its items', () => {
    const draft = buildDraftForAnotherLab(LAB_CASE, [LINE]);

    expect(draft).not.toHaveProperty('labId');
    expect(draft.draftLines).toMatchObject([{teeth: [46], serviceItemId: null, shade: 'A3', details: LINE.details}]);
  });
});
