import {buildUser} from '../../../functions/accounts/buildUser.js';
import {REPORT_SECTIONS} from '../../../functions/domain/reports.js';

/** member is {userId, email, role, displayName, organization}. An owner may add subscription and reportConfig. */
export function buildAccountDocuments(member) {
  const {userId, role, organization, subscription, reportConfig} = member;
  const {id: orgId, createdAt} = organization;
  const defaultReportConfig = {id: orgId, labId: orgId, sections: REPORT_SECTIONS, employeeVisible: false};
  return [
    ['users', {id: userId, ...buildUser({...member, orgId}), toothNotation: 'fdi', createdAt}],
    organization.ownerId === userId && ['organizations', organization],
    subscription && ['subscriptions', {id: userId, userId, active: true, ...subscription}],
    role === 'technician' && ['reportConfigs', {...defaultReportConfig, ...reportConfig}],
  ].filter(Boolean);
}
