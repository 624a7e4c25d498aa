import {memo} from 'react';
import {OPEN_STATUSES} from '../../../functions/domain/caseStatus';
import {useAccount} from '../../account/AccountProvider';
import {LinesCard} from '../../restorations/LinesCard';
import {AmendLineButton} from './amendments/AmendLineButton';

function addUnitPrice(line, casePrice) {
  const priceLine = casePrice?.lines.find(({lineId}) => lineId === line.id);
  return {...line, unitPriceSnapshot: priceLine?.unitPriceSnapshot};
}

/** The case's line summaries, which need no further read. Amounts appear only with casePrice. */
export const CaseLines = memo(function CaseLines({labCase, casePrice}) {
  const canAmend = useAccount().role === 'dentist' && OPEN_STATUSES.includes(labCase.status);
  return (
    <LinesCard
      lines={labCase.lineSummaries.map(line => addUnitPrice(line, casePrice))}
      currency={casePrice?.currency}
      renderLineAction={line => canAmend && <AmendLineButton caseId={labCase.id} line={line} />}
    />
  );
});
