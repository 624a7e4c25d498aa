import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {getLocalDate} from '../../functions/domain/dates';
import {useAccount} from '../account/AccountProvider';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {usePagedQuery} from '../services/queries/usePagedQuery';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {SectionedList} from '../ui/lists/SectionedList';
import {QueryState} from '../ui/QueryState';
import {UnavailableScreen} from '../ui/screen/UnavailableScreen';
import {joinDetails} from '../utilities/joinDetails';
import {AmountRow} from './AmountRow';
import {buildPracticeSection} from './practiceSection';
import {RevenueCard} from './RevenueCard';
import {RevenueFrame} from './RevenueFrame';
import {getCompletedPricesQuery, getMonthStatsQuery} from './revenueQueries';

const CasePriceRow = memo(function CasePriceRow({casePrice}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const {formatShortDate} = useFormatters();
  const {timeZone} = useAccount();
  const completedDate = formatShortDate(getLocalDate(casePrice.completedAt, timeZone));
  return (
    <AmountRow
      overline={joinDetails(strings.cases.caseNumber(casePrice.caseNumber), completedDate)}
      title={casePrice.patientName}
      subtitle={casePrice.practiceName}
      amount={casePrice.totalPrice}
      onPress={() => navigation.navigate('CaseDetail', {caseId: casePrice.id})}
    />
  );
});

export function RevenueMonthScreen({route}) {
  const {month} = route.params;
  const strings = useStrings();
  const {formatMonth} = useFormatters();
  const {orgId} = useAccount();
  const [practice, setPractice] = useState(null);
  const statsQuery = useLiveQuery(getMonthStatsQuery(orgId, month));
  const pricesQuery = usePagedQuery(getCompletedPricesQuery(orgId, {month, practiceId: practice?.id}));
  const monthStats = statsQuery.data;

  if (!monthStats?.completedCount) {
    return <UnavailableScreen title={strings.revenue.title} query={statsQuery} />;
  }
  const {revenue, completedCount} = practice ? monthStats.practices[practice.id] : monthStats;
  const sections = [
    buildPracticeSection({monthStats, selectedPracticeId: practice?.id ?? null, onSelect: setPractice}, strings),
    {
      id: 'cases',
      title: strings.revenue.completedCases,
      detail: completedCount,
      items: pricesQuery.data ?? [],
      renderItem: casePrice => <CasePriceRow casePrice={casePrice} />,
    },
  ];
  return (
    <RevenueFrame title={formatMonth(month)} subtitle={practice?.name} exportScope={{month, practice}} hasCases>
      <SectionedList
        sections={sections}
        header={<RevenueCard label={practice?.name ?? strings.revenue.allPractices} revenue={revenue} />}
        pagedQuery={pricesQuery}
        {...(!pricesQuery.data && {ListFooterComponent: <QueryState query={pricesQuery} />})}
      />
    </RevenueFrame>
  );
}
