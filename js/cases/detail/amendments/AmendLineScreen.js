import {combineQueries} from '../../../services/queries/combineQueries';
import {useLiveQuery} from '../../../services/queries/useLiveQuery';
import {useStrings} from '../../../strings/LocalizationProvider';
import {UnavailableScreen} from '../../../ui/screen/UnavailableScreen';
import {useCase} from '../../useCase';
import {getLinesQuery} from '../caseDetailQueries';
import {AmendLineForm} from './AmendLineForm';

export function AmendLineScreen({route}) {
  const strings = useStrings();
  const {caseId, lineId} = route.params;
  const query = combineQueries({labCase: useCase(caseId), lines: useLiveQuery(getLinesQuery(caseId))});
  const line = query.data?.lines.find(({id}) => id === lineId);

  if (!line) {
    return <UnavailableScreen title={strings.caseDetail.amendment.title} query={query} />;
  }
  return <AmendLineForm labCase={query.data.labCase} line={line} />;
}
