import * as z from 'zod';
import {defineMemberCallable} from '../common/callables.js';
import {buildQuery, countDocuments, readDocument} from '../common/documents.js';
import {OPEN_STATUSES} from '../domain/caseStatus.js';
import {getMonthKey, listMonths} from '../domain/dates.js';
import {REPORT_MONTH_COUNTS, REPORT_SECTIONS} from '../domain/reports.js';
import {LAB_ROLES} from '../domain/roles.js';
import {buildReport} from './buildReport.js';

const inputSchema = z.object({monthCount: z.literal(REPORT_MONTH_COUNTS, 'required')});

async function readVisibleSections({role, orgId}) {
  if (role === 'technician') {
    return REPORT_SECTIONS;
  }
  const {employeeVisible, sections} = await readDocument(`reportConfigs/${orgId}`);
  return employeeVisible ? sections : [];
}

/** Returns one entry per month, oldest first, ending with the lab's current month. */
function readMonthlyStats(lab, monthCount) {
  const currentMonth = getMonthKey(Date.now(), lab.timeZone);
  const months = listMonths(currentMonth, monthCount);
  return Promise.all(
    months.map(async month => (await readDocument(`organizations/${lab.id}/monthlyStats/${month}`)) ?? {month}),
  );
}

async function countOpenCases(labId) {
  const counts = await Promise.all(
    OPEN_STATUSES.map(status => countDocuments(buildQuery('cases', ['labId', '==', labId], ['status', '==', status]))),
  );
  return Object.fromEntries(OPEN_STATUSES.map((status, index) => [status, counts[index]]));
}

export const getLabReport = defineMemberCallable(
  {inputSchema, roles: LAB_ROLES, requiresSubscription: false},
  async ({monthCount}, caller) => {
    const [visibleSections, monthlyStats, openCounts] = await Promise.all([
      readVisibleSections(caller),
      readMonthlyStats(caller.organization, monthCount),
      countOpenCases(caller.orgId),
    ]);
    const sectionEntries = Object.entries(buildReport(monthlyStats, openCounts));
    return Object.fromEntries(sectionEntries.filter(([section]) => visibleSections.includes(section)));
  },
);
