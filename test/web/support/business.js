import {getMonthKey} from '../../../functions/domain/dates';
import {createEmployee} from '../../support/accounts';
import {updateDocument} from '../../support/adminDocuments';
import {callAs} from '../../support/clients';
import {createCompletedCase, createScenario, createSentCase} from '../../support/fixtures';

/** Creates a scenario in which every route has something to show, and a value for each route parameter. */
export async function createBusiness() {
  const scenario = await createScenario();
  const {dentist, labOwner, patient, crown} = scenario;
  const employee = await createEmployee(labOwner);
  const sentCase = await createSentCase(scenario);
  const completedCase = await createCompletedCase(scenario);
  await callAs(labOwner, 'assignCase', {caseId: sentCase.id, assigneeId: employee.userId});
  await updateDocument(`reportConfigs/${labOwner.orgId}`, {employeeVisible: true});
  return {
    ...scenario,
    sentCase,
    completedCase,
    accountsByRole: {dentist, technician: labOwner, employee},
    routeParams: {
      caseId: sentCase.id,
      lineId: sentCase.lineSummaries[0].id,
      patientId: patient.id,
      labId: labOwner.orgId,
      serviceItemId: crown.id,
      employeeId: employee.userId,
      month: getMonthKey(completedCase.closedAt, 'UTC'),
    },
  };
}
