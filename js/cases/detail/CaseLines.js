import {OPEN_STATUSES} from '../../../functions/domain/caseStatus';
import {useAccount} from '../../account/AccountProvider';
import {LinesCard} from '../../restorations/LinesCard';
import {AmendLineButton} from './amendments/AmendLineButton';

function addUnitPrice(line, casePrice) {
  const priceLine = casePrice?.lines.find(({lineId}) => lineId === line.id);
  return {...line, unitPriceSnapshot: priceLine?.unitPriceSnapshot};
}

/** Shows the case's line summaries until lines have loaded, and amounts only with casePrice. */
export function CaseLines({labCase, lines = labCase.lineSummaries, casePrice}) {
  const canAmend = useAccount().role === 'dentist' && OPEN_STATUSES.includes(labCase.status);
  return (
    <LinesCard
      lines={lines.map(line => addUnitPrice(line, casePrice))}
      currency={casePrice?.currency}
      renderLineAction={line => canAmend && <AmendLineButton caseId={labCase.id} line={line} />}
    />
  );
}
