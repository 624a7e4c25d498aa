import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useAccount} from '../account/AccountProvider';
import {usePagedQuery} from '../services/queries/usePagedQuery';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {GroupedList} from '../ui/lists/GroupedList';
import {QueryState} from '../ui/QueryState';
import {openTab} from '../ui/screen/openTab';
import {SectionHeader} from '../ui/SectionHeader';
import {ScreenSkeleton} from '../ui/Skeleton';
import {AmountRow} from './AmountRow';
import {RevenueChart} from './RevenueChart';
import {RevenueFrame} from './RevenueFrame';
import {getStatsHistoryQuery} from './revenueQueries';

const MonthRow = memo(function MonthRow({stats: {month, completedCount, revenue = 0}}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const {formatMonth} = useFormatters();
  return (
    <AmountRow
      title={formatMonth(month)}
      subtitle={strings.revenue.caseCount(completedCount)}
      amount={revenue}
      onPress={() => navigation.navigate('RevenueMonth', {month})}
    />
  );
});

const renderMonthRow = stats => <MonthRow stats={stats} />;

export function RevenueScreen({navigation}) {
  const strings = useStrings();
  const {orgId} = useAccount();
  const statsQuery = usePagedQuery(getStatsHistoryQuery(orgId));
  // A month with only cancellations has statistics too.
  const revenueMonths = statsQuery.data?.filter(stats => stats.completedCount > 0) ?? [];
  const hasCases = revenueMonths.length > 0;
  const openInboxAction = {label: strings.revenue.openInbox, onPress: () => openTab(navigation, 'Home')};
  const header = (
    <>
      <RevenueChart monthlyStats={revenueMonths} />
      <SectionHeader title={strings.revenue.byMonth} />
    </>
  );

  return (
    <RevenueFrame title={strings.revenue.title} exportScope={{}} hasCases={hasCases}>
      <QueryState query={statsQuery} skeleton={<ScreenSkeleton heights={[250, 320]} />}>
        {() =>
          hasCases ? (
            <GroupedList data={revenueMonths} renderRow={renderMonthRow} header={header} pagedQuery={statsQuery} />
          ) : (
            <EmptyState icon="cash-multiple" {...strings.revenue.empty} action={openInboxAction} />
          )
        }
      </QueryState>
    </RevenueFrame>
  );
}
