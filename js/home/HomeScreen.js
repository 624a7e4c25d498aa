import {useDeferredValue, useState} from 'react';
import {useAccount} from '../account/AccountProvider';
import {useNewPrescriptionAction} from '../prescription/useNewPrescriptionAction';
import {useStrings} from '../strings/LocalizationProvider';
import {SearchField} from '../ui/forms/SearchField';
import {Column, Row} from '../ui/Layout';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/screen/Screen';
import {AssigneeFilter} from './filters/AssigneeFilter';
import {NO_FILTERS} from './filters/inboxFilters';
import {HomeCases} from './HomeCases';
import {HomeHeader} from './HomeHeader';
import {NoCases} from './NoCases';
import {useHomeCases} from './useHomeCases';

/** Holds the search text below useHomeCases, so that a keystroke paints before HomeCases renders again. */
function HomeContent({casesQuery}) {
  const strings = useStrings();
  const {role, side} = useAccount();
  const newPrescriptionAction = useNewPrescriptionAction();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const [filters, setFilters] = useState(NO_FILTERS);
  const isEmpty = casesQuery.data?.hasCases === false;

  const toolbar = (
    <Row gap={10}>
      <Column isFlexible>
        <SearchField label={strings.home.searchLabels[side]} value={searchText} onChangeText={setSearchText} />
      </Column>
      {role === 'technician' && searchText === '' && casesQuery.data && (
        <AssigneeFilter
          openCases={casesQuery.data.openCases}
          selectedAssignee={filters.assignee}
          onSelect={assignee => setFilters({...filters, assignee})}
        />
      )}
    </Row>
  );

  return (
    <Screen header={<HomeHeader />} toolbar={!isEmpty && toolbar} floatingAction={!isEmpty && newPrescriptionAction}>
      <QueryState query={casesQuery}>
        {({openCases, closedSections, hasCases}) =>
          hasCases ? (
            <HomeCases
              openCases={openCases}
              closedSections={closedSections}
              searchText={deferredSearchText}
              filters={filters}
              onChangeFilters={setFilters}
            />
          ) : (
            <NoCases />
          )
        }
      </QueryState>
    </Screen>
  );
}

export function HomeScreen() {
  return <HomeContent casesQuery={useHomeCases()} />;
}
