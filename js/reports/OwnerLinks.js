import {useNavigation} from '@react-navigation/native';
import {REPORT_SECTIONS} from '../../functions/domain/reports';
import {useAccount} from '../account/AccountProvider';
import {getMonthStatsQuery} from '../revenue/revenueQueries';
import {useCurrentMonth} from '../revenue/useCurrentMonth';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {ListRow} from '../ui/lists/ListRow';
import {RowGroup} from '../ui/lists/RowGroup';

/** The rows under the report that only the lab owner has. */
export function OwnerLinks({reportConfig, onOpenSettings}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const {formatPrice, formatMonthName} = useFormatters();
  const {organization} = useAccount();
  const month = useCurrentMonth();
  const {data: monthStats} = useLiveQuery(getMonthStatsQuery(organization.id, month));
  const revenueText = formatPrice(monthStats?.revenue ?? 0, organization.currency);
  return (
    <RowGroup>
      <ListRow
        icon="cash-multiple"
        title={strings.revenue.title}
        subtitle={monthStats !== undefined && strings.reports.revenueSoFar(revenueText, formatMonthName(month))}
        onPress={() => navigation.navigate('Revenue')}
      />
      <ListRow
        icon={reportConfig.employeeVisible ? 'eye-outline' : 'eye-off-outline'}
        title={strings.reports.visibleToEmployees}
        subtitle={
          reportConfig.employeeVisible
            ? strings.reports.sectionCount(reportConfig.sections.length, REPORT_SECTIONS.length)
            : strings.reports.hidden
        }
        onPress={onOpenSettings}
      />
    </RowGroup>
  );
}
