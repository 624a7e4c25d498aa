import {ShowMoreButton} from '../cases/ShowMoreButton';
import {hasUnloadedPages} from '../services/queries/usePagedQuery';
import {List} from '../ui/lists/List';
import {RowGroupItem} from '../ui/lists/RowGroup';

const SHOW_MORE_ROW = {id: 'show-more'};

/**
 * Lists search.data (from usePatientSearch). Recent patients page on scroll. Matches page on request: a page with few
 * matches leaves the list's end in view, which would load every page. Other props go to List.
 */
export function PatientList({search, renderPatient, ...listProps}) {
  const {data: patients = [], isSearching, isPending, pagedQuery} = search;
  const hasPatients = patients.length > 0;
  const hasShowMoreRow = hasPatients && isSearching && !isPending && hasUnloadedPages(pagedQuery);

  function renderRow({item, index}) {
    if (item === SHOW_MORE_ROW) {
      return <ShowMoreButton pagedQuery={pagedQuery} />;
    }
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === patients.length - 1}>
        {renderPatient(item)}
      </RowGroupItem>
    );
  }

  return (
    <List
      data={hasShowMoreRow ? [...patients, SHOW_MORE_ROW] : patients}
      renderItem={renderRow}
      gap={0}
      pagedQuery={hasPatients && !isSearching ? pagedQuery : undefined}
      {...listProps}
    />
  );
}
