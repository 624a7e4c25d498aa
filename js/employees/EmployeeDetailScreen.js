import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {IdentityCard} from '../ui/IdentityCard';
import {Screen} from '../ui/screen/Screen';
import {StackHeader} from '../ui/screen/StackHeader';
import {UnavailableScreen} from '../ui/screen/UnavailableScreen';
import {Text} from '../ui/Text';
import {useLastDefined} from '../utilities/useLastDefined';
import {EmployeeCases} from './EmployeeCases';
import {RemoveEmployeeButton} from './RemoveEmployeeButton';
import {useEmployees} from './useEmployees';

export function EmployeeDetailScreen({route}) {
  const strings = useStrings();
  const {isReadOnly} = useAccount();
  const employeesQuery = useEmployees();
  const listedEmployee = employeesQuery.data?.find(({id}) => id === route.params.employeeId);
  // The listener reports a removal before the callable returns and closes this screen.
  const employee = useLastDefined(listedEmployee);

  if (!employee) {
    return <UnavailableScreen title={strings.employees.employee} query={employeesQuery} />;
  }
  const identityCard = (
    <IdentityCard name={employee.displayName} subtitle={employee.email}>
      <Text variant="captionStrong" color="primary">
        {listedEmployee ? employee.workload : strings.errors['employee-not-found']}
      </Text>
    </IdentityCard>
  );
  return (
    <Screen
      header={
        <StackHeader title={strings.employees.employee}>
          <RemoveEmployeeButton employee={employee} disabled={isReadOnly || !listedEmployee} />
        </StackHeader>
      }>
      <EmployeeCases employee={employee} header={identityCard} />
    </Screen>
  );
}
