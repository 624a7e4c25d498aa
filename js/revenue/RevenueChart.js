import {useState} from 'react';
import {View} from 'react-native';
import {addMonths, listMonths} from '../../functions/domain/dates';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {useIsWideLayout} from '../theme/useIsWideLayout';
import {Icon} from '../ui/Icon';
import {Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {RevenueCard} from './RevenueCard';
import {useCurrentMonth} from './useCurrentMonth';

const MAX_BAR_HEIGHT = 112;

function RevenueChange({revenue, previousRevenue}) {
  const styles = useStyles();
  const strings = useStrings();
  const {formatNumber} = useFormatters();
  const isIncrease = revenue >= previousRevenue;
  const percentage = formatNumber(Math.abs(revenue / previousRevenue - 1), {style: 'percent'});
  const label = isIncrease ? strings.revenue.increase(percentage) : strings.revenue.decrease(percentage);
  return (
    <Row accessible role="img" aria-label={label} gap={4} style={styles.change}>
      <Icon name={isIncrease ? 'arrow-up' : 'arrow-down'} size={14} color="inverseOnSurface" />
      <Text variant="label" color="inverseOnSurface">
        {percentage}
      </Text>
    </Row>
  );
}

function MonthBar({month, ratio, isSelected, onPress}) {
  const styles = useStyles();
  const {formatMonth, formatShortMonth} = useFormatters();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatMonth(month)}
      onPress={onPress}
      style={styles.column}>
      <View style={[styles.bar, isSelected && styles.selectedBar, {height: ratio * MAX_BAR_HEIGHT}]} />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'inverseOnSurface' : 'inverseOnSurfaceVariant'}
        numberOfLines={1}
        allowFontScaling={false}>
        {formatShortMonth(month)}
      </Text>
    </Touchable>
  );
}

/** The latest months as bars. Selecting a bar shows that month's total. */
export function RevenueChart({monthlyStats}) {
  const strings = useStrings();
  const {formatMonth} = useFormatters();
  const currentMonth = useCurrentMonth();
  const [selectedMonth, setSelectedMonth] = useState(currentMonth);
  const monthCount = useIsWideLayout() ? 12 : 6;

  const getRevenue = month => monthlyStats.find(stats => stats.month === month)?.revenue ?? 0;
  const months = listMonths(currentMonth, monthCount);
  const maximumRevenue = Math.max(1, ...months.map(getRevenue));
  const revenue = getRevenue(selectedMonth);
  const previousRevenue = getRevenue(addMonths(selectedMonth, -1));
  // A month in progress is not comparable with a whole one.
  const isInProgress = selectedMonth === currentMonth;

  return (
    <RevenueCard
      label={isInProgress ? strings.revenue.monthSoFar(formatMonth(selectedMonth)) : formatMonth(selectedMonth)}
      revenue={revenue}
      trailing={
        !isInProgress && previousRevenue > 0 && <RevenueChange revenue={revenue} previousRevenue={previousRevenue} />
      }>
      <Row role="radiogroup" aria-label={strings.revenue.byMonth} gap={0}>
        {months.map(month => (
          <MonthBar
            key={month}
            month={month}
            ratio={getRevenue(month) / maximumRevenue}
            isSelected={month === selectedMonth}
            onPress={() => setSelectedMonth(month)}
          />
        ))}
      </Row>
    </RevenueCard>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  change: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.full,
    backgroundColor: colors.inverseSurfaceVariant,
  },
  column: {flex: 1, height: MAX_BAR_HEIGHT + 36, alignItems: 'center', justifyContent: 'flex-end', gap: 6},
  bar: {width: '64%', minHeight: 3, borderRadius: 8, backgroundColor: colors.inverseSurfaceVariant},
  selectedBar: {backgroundColor: colors.inversePrimary},
}));
