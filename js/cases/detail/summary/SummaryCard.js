import {useStrings} from '../../../strings/LocalizationProvider';
import {Card} from '../../../ui/Card';
import {Notice} from '../../../ui/Notice';
import {AssigneeRow} from './AssigneeRow';
import {CaseDates} from './CaseDates';
import {StatusNotice} from './StatusNotice';

/** organizations holds the practice and the lab, each undefined until it has loaded. */
export function SummaryCard({labCase, organizations, heading}) {
  const strings = useStrings();
  const deletedOrganization = organizations.find(organization => organization?.deletedAt);
  return (
    <Card gap={10}>
      {heading}
      <CaseDates labCase={labCase} />
      <StatusNotice labCase={labCase} />
      {deletedOrganization && (
        <Notice
          tone="neutral"
          icon="account-off-outline"
          message={strings.caseDetail.accountClosed(deletedOrganization.name)}
        />
      )}
      <AssigneeRow labCase={labCase} />
    </Card>
  );
}
