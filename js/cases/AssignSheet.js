import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useEmployees} from '../employees/useEmployees';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {Column} from '../ui/Layout';
import {QueryState} from '../ui/QueryState';
import {openTab} from '../ui/screen/openTab';
import {Sheet} from '../ui/Sheet';
import {ListSkeleton} from '../ui/Skeleton';
import {Text} from '../ui/Text';
import {useAction} from '../ui/useAction';
import {joinDetails} from '../utilities/joinDetails';
import {AssigneeOption} from './AssigneeOption';
import {assignCase} from './caseActions';

function EmployeeOptions({employees, assigneeId, pendingAssigneeId, onSelect}) {
  const strings = useStrings();
  return (
    <Column role="radiogroup" aria-label={strings.cases.assignee}>
      {employees.map(({id, displayName, workload}) => (
        <AssigneeOption
          key={id}
          name={displayName}
          workload={workload}
          isSelected={id === assigneeId}
          isBusy={id === pendingAssigneeId}
          onPress={() => onSelect(id)}
        />
      ))}
    </Column>
  );
}

export function AssignSheet({labCase, onClose}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const employeesQuery = useEmployees();
  const assignAction = useAction(assignCase, {onSuccess: () => onClose()});
  const [requestedAssigneeId, setRequestedAssigneeId] = useState();
  const pendingAssigneeId = assignAction.isPending ? requestedAssigneeId : undefined;

  function selectAssignee(assigneeId) {
    if (!assignAction.isPending) {
      setRequestedAssigneeId(assigneeId);
      assignAction.run({caseId: labCase.id, assigneeId});
    }
  }

  function openEmployees() {
    onClose();
    openTab(navigation, 'Employees');
  }

  const unassignButton = (
    <Button
      label={strings.cases.unassign}
      icon="account-remove-outline"
      variant="tonal"
      isBusy={pendingAssigneeId === null}
      onPress={() => selectAssignee(null)}
    />
  );

  return (
    <Sheet
      title={strings.cases.assignTitle(labCase.caseNumber)}
      onClose={onClose}
      footer={labCase.assigneeId && unassignButton}>
      <Text color="onSurfaceVariant">{joinDetails(labCase.patientName, labCase.practiceName)}</Text>
      <QueryState query={employeesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {employees =>
          employees.length > 0 ? (
            <EmployeeOptions
              employees={employees}
              assigneeId={labCase.assigneeId}
              pendingAssigneeId={pendingAssigneeId}
              onSelect={selectAssignee}
            />
          ) : (
            <EmptyState
              icon="account-group-outline"
              {...strings.cases.noEmployees}
              action={{label: strings.cases.inviteEmployee, onPress: openEmployees}}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}
