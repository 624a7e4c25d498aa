import {useState} from 'react';
import {shareFile} from '../../src/components/Share';
import {useAccount} from '../account/AccountProvider';
import {fetchAllPages, fetchCount} from '../services/queries/fetchQuery';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {useToothFormatters} from '../teeth/useToothFormatters';
import {useAction} from '../ui/useAction';
import {createRevenueCsv} from './revenueCsv';
import {getCompletedPricesQuery} from './revenueQueries';

const EXPORT_PAGE_SIZE = 500;
const MAX_FILE_NAME_LENGTH = 60;

function buildFileName(...parts) {
  const baseName = parts
    .join(' ')
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    .join('-');
  return `${[...baseName].slice(0, MAX_FILE_NAME_LENGTH).join('')}.csv`;
}

/**
 * Returns the action that shares a CSV of completed cases. Its input {month?, practice?} narrows the export.
 * While it runs, progress is {exportedCount, totalCount}.
 */
export function useRevenueExport() {
  const strings = useStrings();
  const {locale} = useFormatters();
  const {formatTeeth} = useToothFormatters();
  const {organization: lab, timeZone} = useAccount();
  const [progress, setProgress] = useState(null);

  async function exportRevenue({firebase}, {month, practice}) {
    setProgress(null);
    const definition = getCompletedPricesQuery(lab.id, {month, practiceId: practice?.id});
    const totalCount = await fetchCount(firebase, {...definition, limit: null});
    const csv = createRevenueCsv({currency: lab.currency, timeZone, strings, locale, formatTeeth});

    setProgress({exportedCount: 0, totalCount});
    await fetchAllPages(firebase, {...definition, limit: EXPORT_PAGE_SIZE}, casePrices => {
      csv.appendCases(casePrices);
      setProgress(({exportedCount}) => ({exportedCount: exportedCount + casePrices.length, totalCount}));
    });

    const fileName = buildFileName(strings.revenue.menuLabel, month, practice?.name);
    await shareFile({fileName, mimeType: 'text/csv', content: csv.getContent()});
  }

  const exportAction = useAction(exportRevenue);
  return {...exportAction, progress: exportAction.isPending ? progress : null};
}
