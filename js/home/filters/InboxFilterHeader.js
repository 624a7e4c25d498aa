import {useStrings} from '../../strings/LocalizationProvider';
import {Notice} from '../../ui/Notice';
import {InboxCounters} from './InboxCounters';
import {filterByAssignee} from './inboxFilters';

export function InboxFilterHeader({openCases, filters, onChange}) {
  const strings = useStrings();
  const {counterName, assignee} = filters;
  return (
    <>
      <InboxCounters
        cases={filterByAssignee(openCases, assignee)}
        selectedName={counterName}
        onSelect={selectedName => onChange({...filters, counterName: selectedName})}
      />
      {assignee && (
        <Notice
          icon="account-filter-outline"
          message={assignee.id ? strings.home.assignedTo(assignee.name) : strings.home.unassigned}
          action={{label: strings.home.clearFilter, onPress: () => onChange({...filters, assignee: null})}}
        />
      )}
    </>
  );
}
