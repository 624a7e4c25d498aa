import {useState} from 'react';
import {AssigneeOption} from '../../cases/AssigneeOption';
import {useGetLabToday} from '../../cases/useGetLabToday';
import {formatWorkload} from '../../cases/workload';
import {useStrings} from '../../strings/LocalizationProvider';
import {IconButton} from '../../ui/IconButton';
import {Column} from '../../ui/Layout';
import {Sheet} from '../../ui/Sheet';
import {filterByAssignee, listAssignees} from './inboxFilters';

/** A button that opens the choice of assignee. It is hidden while no open case is assigned. */
export function AssigneeFilter({openCases, selectedAssignee, onSelect}) {
  const strings = useStrings();
  const getLabToday = useGetLabToday();
  const [isOpen, setIsOpen] = useState(false);
  const assignees = listAssignees(openCases);

  const getOptionProps = assignee => ({
    workload: formatWorkload(filterByAssignee(openCases, assignee), getLabToday, strings),
    isSelected: assignee?.id === selectedAssignee?.id,
    onPress: () => {
      setIsOpen(false);
      onSelect(assignee);
    },
  });

  return (
    <>
      {(selectedAssignee || assignees.length > 0) && (
        <IconButton
          icon="account-filter-outline"
          variant={selectedAssignee ? 'primary' : 'surface'}
          label={strings.home.filterByAssignee}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet title={strings.home.filterByAssignee} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={strings.cases.assignee}>
            <AssigneeOption icon="account-group-outline" name={strings.home.everyone} {...getOptionProps(null)} />
            <AssigneeOption
              icon="account-question-outline"
              name={strings.home.unassigned}
              {...getOptionProps({id: null})}
            />
            {assignees.map(assignee => (
              <AssigneeOption key={assignee.id} name={assignee.name} {...getOptionProps(assignee)} />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
