import {useAccount} from '../account/AccountProvider';
import {getUnreadCount} from '../cases/getUnreadCount';
import {useOpenCases} from '../cases/useOpenCases';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {Badge} from '../ui/Badge';
import {removeDuplicateDocuments} from '../utilities/removeDuplicateDocuments';
import {getUnreadClosedCasesQuery} from './homeQueries';

export function HomeTabBadge({style}) {
  const account = useAccount();
  const {data: openCases = []} = useOpenCases();
  const {data: closedCases = []} = useLiveQuery(getUnreadClosedCasesQuery(account));
  const cases = removeDuplicateDocuments([...openCases, ...closedCases]);
  return <Badge count={cases.reduce((sum, labCase) => sum + getUnreadCount(labCase, account.side), 0)} style={style} />;
}
