import {useState} from 'react';
import {useAccount} from '../account/AccountProvider';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/screen/Screen';
import {ScrollContent} from '../ui/screen/ScrollContent';
import {TabHeader} from '../ui/screen/TabHeader';
import {useIdempotentAction} from '../ui/useIdempotentAction';
import {createInviteCode} from './employeeActions';
import {getInviteCodeQuery} from './employeeQueries';
import {EmployeeRows} from './EmployeeRows';
import {InviteCodes} from './invites/InviteCodes';
import {InviteCodeSheet} from './invites/InviteCodeSheet';
import {useInviteCodes} from './invites/useInviteCodes';
import {useEmployees} from './useEmployees';

export function EmployeesScreen() {
  const strings = useStrings();
  const {organization, isReadOnly} = useAccount();
  const employeesQuery = useEmployees();
  const inviteCodesQuery = useInviteCodes();
  const [createdCode, setCreatedCode] = useState(null);
  const createAction = useIdempotentAction(createInviteCode, {onSuccess: ({code}) => setCreatedCode(code)});
  const {data: createdInviteCode} = useLiveQuery(createdCode && getInviteCodeQuery(createdCode));
  const hasEmployees = employeesQuery.data?.length > 0;
  const inviteAction = {
    label: strings.employees.invite,
    icon: 'plus',
    isBusy: createAction.isPending,
    disabled: isReadOnly,
    onPress: () => createAction.run(),
  };

  return (
    <Screen
      header={<TabHeader overline={organization.name} title={strings.employees.title} />}
      floatingAction={hasEmployees && inviteAction}>
      <QueryState query={employeesQuery}>
        {employees => (
          <ScrollContent hasFloatingAction={hasEmployees}>
            {hasEmployees ? (
              <EmployeeRows employees={employees} />
            ) : (
              <EmptyState icon="account-group-outline" {...strings.employees.empty} action={inviteAction} />
            )}
            <InviteCodes query={inviteCodesQuery} />
          </ScrollContent>
        )}
      </QueryState>
      {createdInviteCode && <InviteCodeSheet inviteCode={createdInviteCode} onClose={() => setCreatedCode(null)} />}
    </Screen>
  );
}
