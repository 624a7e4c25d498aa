import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useContext, useMemo} from 'react';
import {hasUnloadedPages} from '../services/queries/usePagedQuery';
import {List} from '../ui/lists/List';
import {DetailParamsContext} from '../ui/screen/DetailParamsContext';
import {SectionHeader} from '../ui/SectionHeader';
import {CaseCard} from './card/CaseCard';
import {ShowMoreButton} from './ShowMoreButton';
import {useGetLabToday} from './useGetLabToday';

const SectionHeaderRow = memo(SectionHeader);

/** A case is its own row, so that FlashList skips the cell of an unchanged one. */
function buildSectionRows(section) {
  const {id, cases, pagedQuery} = section;
  const hasNextPage = pagedQuery && hasUnloadedPages(pagedQuery);
  const footerRows = hasNextPage ? [{id: `${id}:footer`, type: 'footer', section}] : [];
  const rows = [...cases, ...footerRows];
  return rows.length > 0 ? [{id: `${id}:header`, type: 'header', section}, ...rows] : [];
}

function getRowType(row) {
  return row.type ?? 'case';
}

/**
 * Lists cases, or sections of them: [{id, title, count?, cases, pagedQuery?}]. isPatientHidden and renderActions are
 * CaseCard props, and the rest are List props.
 */
export function CaseList({cases, sections, isPatientHidden, renderActions, ...listProps}) {
  const navigation = useNavigation();
  const getLabToday = useGetLabToday();
  const selectedCaseId = useContext(DetailParamsContext)?.caseId;
  const rows = useMemo(() => sections?.flatMap(buildSectionRows) ?? cases, [cases, sections]);

  const openCase = useCallback(
    ({id, status}) => navigation.navigate(status === 'draft' ? 'Prescription' : 'CaseDetail', {caseId: id}),
    [navigation],
  );

  const renderRow = useCallback(
    ({item: row}) => {
      const {type, section} = row;
      if (type === 'header') {
        return <SectionHeaderRow title={section.title} detail={section.count} />;
      }
      if (type === 'footer') {
        return <ShowMoreButton sectionTitle={section.title} pagedQuery={section.pagedQuery} />;
      }
      return (
        <CaseCard
          labCase={row}
          today={getLabToday(row)}
          isSelected={row.id === selectedCaseId}
          isPatientHidden={isPatientHidden}
          renderActions={renderActions}
          onPress={openCase}
        />
      );
    },
    [getLabToday, selectedCaseId, isPatientHidden, renderActions, openCase],
  );

  return <List data={rows} getItemType={getRowType} renderItem={renderRow} {...listProps} />;
}
