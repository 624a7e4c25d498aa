import {useState} from 'react';
import {useAccount} from '../../account/AccountProvider';
import {sortByUrgency} from '../../cases/dueDates';
import {getOtherOrganizationName} from '../../cases/getOtherOrganizationName';
import {StatusPill} from '../../cases/StatusPill';
import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {ListRow} from '../../ui/lists/ListRow';
import {RowGroup} from '../../ui/lists/RowGroup';
import {Notice} from '../../ui/Notice';
import {joinDetails} from '../../utilities/joinDetails';

// Few rows at first, so that the effects of the deletion, which follow them, are in view.
const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

/** Lists the cases on which another party is waiting. Drafts have no other party. */
export function OpenCasesWarning({openCases}) {
  const strings = useStrings();
  const texts = strings.profile.deletion;
  const {role, side} = useAccount();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const sentCases = sortByUrgency(openCases.filter(({status}) => status !== 'draft'));

  if (sentCases.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="alert-outline"
        title={texts.openCaseCount(sentCases.length)}
        message={texts.openCaseEffects[role]}
      />
      <RowGroup>
        {sentCases.slice(0, rowCount).map(labCase => (
          <ListRow
            key={labCase.id}
            title={labCase.patientName}
            subtitle={joinDetails(
              strings.cases.caseNumber(labCase.caseNumber),
              getOtherOrganizationName(labCase, side),
            )}
            value={<StatusPill status={labCase.status} />}
          />
        ))}
        {sentCases.length > rowCount && (
          <Button label={strings.cases.showMore} variant="text" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
        )}
      </RowGroup>
    </>
  );
}
