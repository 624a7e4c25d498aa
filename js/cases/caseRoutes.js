import {AmendLineScreen} from './detail/amendments/AmendLineScreen';
import {CaseDetailScreen} from './detail/CaseDetailScreen';

export const caseRoutes = [
  {
    name: 'CaseDetail',
    path: 'cases/:caseId',
    component: CaseDetailScreen,
    parentTab: 'Home',
    getTitle: strings => strings.caseDetail.pageTitle,
  },
  {
    name: 'AmendLine',
    path: 'cases/:caseId/lines/:lineId',
    component: AmendLineScreen,
    roles: ['dentist'],
    parentTab: 'Home',
    getTitle: strings => strings.caseDetail.amendment.title,
  },
];
