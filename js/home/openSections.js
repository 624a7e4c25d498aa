import {getDraftState} from '../cases/draftState';
import {sortByUrgency} from '../cases/dueDates';

const SECTION_IDS_BY_SIDE = {
  practice: ['needsAttention', 'queued', 'delayed', 'sent', 'accepted', 'draft'],
  lab: ['sent', 'accepted', 'delayed'],
};

function getSectionId(labCase) {
  return labCase.status === 'draft' ? getDraftState(labCase) : labCase.status;
}

/** Groups open cases into CaseList sections. Sent cases are ordered by urgency, and drafts by their last change. */
export function buildOpenSections(openCases, side, strings) {
  const titles = strings.home.sections;
  const sortedCases = [
    ...sortByUrgency(openCases.filter(({status}) => status !== 'draft')),
    ...openCases.filter(({status}) => status === 'draft').sort((first, second) => second.updatedAt - first.updatedAt),
  ];
  return SECTION_IDS_BY_SIDE[side].map(id => {
    const cases = sortedCases.filter(labCase => getSectionId(labCase) === id);
    const title = side === 'lab' && id === 'accepted' ? titles.inProduction : titles[id];
    return {id, title, count: cases.length, cases};
  });
}
