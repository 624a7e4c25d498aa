import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {CollapsibleButton} from '../ui/CollapsibleButton';
import {Notice} from '../ui/Notice';
import {Screen} from '../ui/screen/Screen';
import {StackHeader} from '../ui/screen/StackHeader';
import {useRevenueExport} from './useRevenueExport';

/** The frame of both revenue screens: a header that exports exportScope, and the export's progress. */
export function RevenueFrame({title, subtitle, exportScope, hasCases, children}) {
  const strings = useStrings();
  const {formatNumber} = useFormatters();
  const {run, isPending, progress} = useRevenueExport();
  return (
    <Screen
      header={
        <StackHeader title={title} subtitle={subtitle}>
          {hasCases && (
            <CollapsibleButton
              label={strings.revenue.exportCsv}
              icon="export-variant"
              variant="text"
              isBusy={isPending}
              onPress={() => run(exportScope)}
            />
          )}
        </StackHeader>
      }
      toolbar={
        progress && (
          <Notice
            role="status"
            icon="file-delimited-outline"
            message={strings.revenue.exportProgress(
              formatNumber(progress.exportedCount),
              formatNumber(progress.totalCount),
            )}
          />
        )
      }>
      {children}
    </Screen>
  );
}
