import {CaseList} from '../../cases/CaseList';
import {useNewPrescriptionAction} from '../../prescription/useNewPrescriptionAction';
import {useIsOnline} from '../../services/ConnectivityProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {useIsWideLayout} from '../../theme/useIsWideLayout';
import {EmptyState} from '../../ui/EmptyState';
import {IdentityCard} from '../../ui/IdentityCard';
import {Notice} from '../../ui/Notice';
import {QueryState} from '../../ui/QueryState';
import {Screen} from '../../ui/screen/Screen';
import {StackHeader} from '../../ui/screen/StackHeader';
import {SectionHeader} from '../../ui/SectionHeader';
import {formatPatientDetails} from '../formatPatientDetails';
import {PatientActions} from './PatientActions';
import {PatientSyncNotice} from './PatientSyncNotice';
import {usePatientCases} from './usePatientCases';

export function PatientHistory({patient, isDeleted}) {
  const strings = useStrings();
  const isOnline = useIsOnline();
  const {cases, pagedQuery, isPartial} = usePatientCases(patient);
  const newPrescriptionAction = useNewPrescriptionAction({patientId: patient.id});
  const mainAction = !isDeleted && newPrescriptionAction;
  // In the wide layout, the list beside this screen has the floating button.
  const isWideLayout = useIsWideLayout();
  const hasListedCases = cases.length > 0;

  const listHeader = (
    <>
      <IdentityCard
        name={patient.fullName}
        subtitle={formatPatientDetails(patient, strings)}
        action={isWideLayout && mainAction}
      />
      {isDeleted && <Notice tone="neutral" icon="trash-can-outline" message={strings.patients.deleted} />}
      {!isDeleted && patient.sync && <PatientSyncNotice patient={patient} />}
      {hasListedCases && <SectionHeader title={strings.patients.cases} />}
      {hasListedCases && isPartial && !isOnline && (
        <Notice tone="neutral" icon="cloud-off-outline" message={strings.patients.offlineHistory} />
      )}
    </>
  );
  const emptyList = (
    <QueryState query={isPartial ? pagedQuery : {data: cases}}>
      {() => <EmptyState icon="tooth-outline" {...strings.patients.noCases} />}
    </QueryState>
  );

  return (
    <Screen
      header={
        <StackHeader title={strings.patients.history}>
          {!isDeleted && <PatientActions patient={patient} hasCases={patient.hasCases || hasListedCases} />}
        </StackHeader>
      }
      floatingAction={!isWideLayout && mainAction}>
      <CaseList
        cases={cases}
        isPatientHidden
        pagedQuery={hasListedCases ? pagedQuery : undefined}
        header={listHeader}
        ListEmptyComponent={emptyList}
      />
    </Screen>
  );
}
