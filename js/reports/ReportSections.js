import {StyleSheet} from 'react-native';
import {LAB_VISIBLE_STATUSES} from '../../functions/domain/caseStatus';
import {STATUS_TONES} from '../cases/statusAppearance';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {useMinTextWidthStyle} from '../theme/useMinTextWidthStyle';
import {Card} from '../ui/Card';
import {Column, Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {CountBars} from './charts/CountBars';
import {RingChart} from './charts/RingChart';
import {TrendChart} from './charts/TrendChart';

const NO_VALUE = '–';

function useRateText(count, completedCount, maximumFractionDigits) {
  const {formatNumber} = useFormatters();
  return completedCount === 0
    ? NO_VALUE
    : formatNumber(count / completedCount, {style: 'percent', maximumFractionDigits});
}

function ReportCard({title, caption, isHalfWidth, children}) {
  const widthStyle = useMinTextWidthStyle(isHalfWidth ? 130 : 300);
  return (
    <Card gap={8} style={[widthStyle, isHalfWidth && styles.halfWidth]}>
      <Text role="heading" aria-level={2} variant="bodyStrong">
        {title}
      </Text>
      <Column gap={10} style={styles.body}>
        {children}
      </Column>
      <Text variant="caption" color="onSurfaceVariant">
        {caption}
      </Text>
    </Card>
  );
}

function OnTimeRateCard({onTimeCount, completedCount}) {
  const strings = useStrings();
  const rateText = useRateText(onTimeCount, completedCount, 0);
  return (
    <ReportCard
      isHalfWidth
      title={strings.reports.sections.onTimeRate}
      caption={strings.reports.shareOfCases(onTimeCount, completedCount)}>
      <RingChart ratio={onTimeCount / (completedCount || 1)} label={rateText} />
    </ReportCard>
  );
}

function TurnaroundCard({averageDays, months}) {
  const strings = useStrings();
  const {formatNumber} = useFormatters();
  return (
    <ReportCard isHalfWidth title={strings.reports.sections.turnaround} caption={strings.reports.turnaroundCaption}>
      <Row gap={6} isWrapping style={styles.figure}>
        <Text variant="headline">
          {averageDays === null
            ? NO_VALUE
            : formatNumber(averageDays, {minimumFractionDigits: 1, maximumFractionDigits: 1})}
        </Text>
        <Text variant="captionStrong" color="onSurfaceVariant">
          {strings.reports.days}
        </Text>
      </Row>
      <TrendChart values={months.map(month => month.averageDays)} />
    </ReportCard>
  );
}

function StatusCountsCard({statusCounts}) {
  const strings = useStrings();
  const bars = LAB_VISIBLE_STATUSES.map(status => ({
    label: strings.cases.statuses[status],
    count: statusCounts[status],
    color: STATUS_TONES[status],
  }));
  return (
    <ReportCard title={strings.reports.sections.statusCounts} caption={strings.reports.statusCountsCaption}>
      <CountBars bars={bars} />
    </ReportCard>
  );
}

function RemakeRateCard({remakeCount, completedCount, reasons}) {
  const strings = useStrings();
  const rateText = useRateText(remakeCount, completedCount, 1);
  const bars = Object.entries(reasons)
    .map(([reason, count]) => ({label: strings.restorations.remakeReasons[reason], count, color: 'brand'}))
    .sort((first, second) => second.count - first.count);
  return (
    <ReportCard
      title={strings.reports.sections.remakeRate}
      caption={strings.reports.shareOfCases(remakeCount, completedCount)}>
      <Text variant="headline">{rateText}</Text>
      <CountBars bars={bars} />
    </ReportCard>
  );
}

/** Renders the sections that getLabReport returned. */
export function ReportSections({report: {onTimeRate, turnaround, statusCounts, remakeRate}}) {
  return (
    <Row gap={10} isWrapping style={styles.grid}>
      {onTimeRate && <OnTimeRateCard {...onTimeRate} />}
      {turnaround && <TurnaroundCard {...turnaround} />}
      {statusCounts && <StatusCountsCard statusCounts={statusCounts} />}
      {remakeRate && <RemakeRateCard {...remakeRate} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  halfWidth: {minWidth: '40%'},
  body: {flexGrow: 1},
  figure: {alignItems: 'baseline'},
});
