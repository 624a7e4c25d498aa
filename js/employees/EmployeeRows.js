import {useNavigation} from '@react-navigation/native';
import {Fragment, useContext} from 'react';
import {useStrings} from '../strings/LocalizationProvider';
import {Avatar} from '../ui/Avatar';
import {ListRow} from '../ui/lists/ListRow';
import {RowGroup} from '../ui/lists/RowGroup';
import {DetailParamsContext} from '../ui/screen/DetailParamsContext';
import {SectionHeader} from '../ui/SectionHeader';
import {SelectionOutline} from '../ui/SelectionOutline';

export function EmployeeRows({employees}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const selectedEmployeeId = useContext(DetailParamsContext)?.employeeId;
  return (
    <>
      <SectionHeader title={strings.employees.team} detail={employees.length} />
      <RowGroup>
        {employees.map(({id, displayName, workload}) => (
          <Fragment key={id}>
            <ListRow
              leading={<Avatar name={displayName} />}
              title={displayName}
              subtitle={workload}
              aria-current={id === selectedEmployeeId}
              onPress={() => navigation.navigate('EmployeeDetail', {employeeId: id})}
            />
            {id === selectedEmployeeId && <SelectionOutline />}
          </Fragment>
        ))}
      </RowGroup>
    </>
  );
}
