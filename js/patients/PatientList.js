import {useCallback, useContext} from 'react';
import {ShowMoreButton} from '../cases/ShowMoreButton';
import {hasUnloadedPages} from '../services/queries/usePagedQuery';
import {useStrings} from '../strings/LocalizationProvider';
import {List} from '../ui/lists/List';
import {RowGroupItem} from '../ui/lists/RowGroup';
import {DetailParamsContext} from '../ui/screen/DetailParamsContext';
import {SectionHeader} from '../ui/SectionHeader';
import {SelectionOutline} from '../ui/SelectionOutline';
import {PatientRow} from './PatientRow';

const SHOW_MORE_ROW = {id: 'show-more'};

/**
 * Lists search.data (from usePatientSearch). Recent patients page on scroll. Matches page on request: a page with few
 * matches leaves the list's end in view, which would load every page.
 */
export function PatientList({search: {data: patients, isSearching, isPending, pagedQuery}, listRef, onPressPatient}) {
  const strings = useStrings();
  const selectedPatientId = useContext(DetailParamsContext)?.patientId;
  const hasShowMoreRow = isSearching && !isPending && hasUnloadedPages(pagedQuery);
  const lastIndex = patients.length - 1;

  const renderRow = useCallback(
    ({item, index}) => {
      if (item === SHOW_MORE_ROW) {
        return <ShowMoreButton pagedQuery={pagedQuery} />;
      }
      const isSelected = item.id === selectedPatientId;
      return (
        <RowGroupItem isFirst={index === 0} isLast={index === lastIndex}>
          <PatientRow patient={item} aria-current={isSelected} onPress={onPressPatient} />
          {isSelected && <SelectionOutline />}
        </RowGroupItem>
      );
    },
    [pagedQuery, selectedPatientId, lastIndex, onPressPatient],
  );

  return (
    <List
      ref={listRef}
      data={hasShowMoreRow ? [...patients, SHOW_MORE_ROW] : patients}
      renderItem={renderRow}
      gap={0}
      header={<SectionHeader title={isSearching ? strings.patients.matches : strings.patients.recent} />}
      pagedQuery={isSearching ? undefined : pagedQuery}
    />
  );
}
