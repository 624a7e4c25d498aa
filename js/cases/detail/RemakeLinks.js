import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../../account/AccountProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {ListRow} from '../../ui/lists/ListRow';
import {RowGroup} from '../../ui/lists/RowGroup';
import {formatRemakeReason} from './describePrescription';

function LinkedCaseRow({caseId, ...rowProps}) {
  const navigation = useNavigation();
  // The linked case may be assigned to someone else, in which case an employee cannot read it.
  const canOpenCase = useAccount().role !== 'employee';
  const openCase = () => navigation.navigate('CaseDetail', {caseId}, {pop: true});
  return <ListRow icon="repeat" onPress={canOpenCase ? openCase : undefined} {...rowProps} />;
}

export function RemakeLinks({labCase: {remakeOf, remakes}}) {
  const strings = useStrings();
  const {original, replacement} = strings.caseDetail.remake;
  if (!remakeOf && remakes.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {remakeOf && (
        <LinkedCaseRow
          caseId={remakeOf.caseId}
          title={original(remakeOf.caseNumber)}
          subtitle={formatRemakeReason(remakeOf, strings)}
        />
      )}
      {remakes.map(({caseId, caseNumber}) => (
        <LinkedCaseRow key={caseId} caseId={caseId} title={replacement(caseNumber)} />
      ))}
    </RowGroup>
  );
}
