import {useState} from 'react';
import {REPORT_MONTH_COUNTS} from '../../functions/domain/reports';
import {useAccount} from '../account/AccountProvider';
import {combineQueries} from '../services/queries/combineQueries';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useStrings} from '../strings/LocalizationProvider';
import {IconButton} from '../ui/IconButton';
import {Column, Row} from '../ui/Layout';
import {QueryState} from '../ui/QueryState';
import {contentStyles} from '../ui/screen/contentStyles';
import {Screen} from '../ui/screen/Screen';
import {ScrollContent} from '../ui/screen/ScrollContent';
import {TabHeader} from '../ui/screen/TabHeader';
import {SegmentedControl} from '../ui/SegmentedControl';
import {Skeleton, SkeletonBlock} from '../ui/Skeleton';
import {buildOptions} from '../utilities/buildOptions';
import {OwnerLinks} from './OwnerLinks';
import {getReportConfigQuery} from './reportQueries';
import {ReportSections} from './ReportSections';
import {ReportSettingsSheet} from './ReportSettingsSheet';
import {useLabReport} from './useLabReport';

const DEFAULT_MONTH_COUNT = 3;

function ReportSkeleton() {
  return (
    <Skeleton style={contentStyles.column}>
      <Column gap={10}>
        <Row isSpread gap={0}>
          <SkeletonBlock width="48.5%" height={190} />
          <SkeletonBlock width="48.5%" height={190} />
        </Row>
        <SkeletonBlock height={220} />
      </Column>
    </Skeleton>
  );
}

export function ReportsScreen() {
  const strings = useStrings();
  const {role, organization} = useAccount();
  const isOwner = role === 'technician';
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const configQuery = useLiveQuery(getReportConfigQuery(organization.id));
  const reportQuery = useLabReport(monthCount, isOwner ? null : configQuery.data?.sections);
  const openSettings = () => setIsSettingsOpen(true);

  return (
    <Screen
      header={
        <TabHeader overline={organization.name} title={strings.reports.title}>
          {isOwner && (
            <IconButton
              icon="tune-variant"
              variant="surface"
              label={strings.reports.settings}
              disabled={!configQuery.data}
              onPress={openSettings}
            />
          )}
        </TabHeader>
      }
      toolbar={
        <SegmentedControl
          label={strings.reports.period}
          options={buildOptions(REPORT_MONTH_COUNTS, strings.reports.periods)}
          value={monthCount}
          onChange={setMonthCount}
        />
      }>
      <QueryState
        query={combineQueries({report: reportQuery, reportConfig: configQuery})}
        skeleton={<ReportSkeleton />}>
        {({report, reportConfig}) => (
          <ScrollContent>
            <ReportSections report={report} />
            {isOwner && <OwnerLinks reportConfig={reportConfig} onOpenSettings={openSettings} />}
          </ScrollContent>
        )}
      </QueryState>
      {isSettingsOpen && configQuery.data && (
        <ReportSettingsSheet reportConfig={configQuery.data} onClose={() => setIsSettingsOpen(false)} />
      )}
    </Screen>
  );
}
