import {useStrings} from '../strings/LocalizationProvider';
import {IdentityCard} from '../ui/IdentityCard';
import {Screen} from '../ui/screen/Screen';
import {StackHeader} from '../ui/screen/StackHeader';
import {UnavailableScreen} from '../ui/screen/UnavailableScreen';
import {LabCatalogue} from './LabCatalogue';
import {LabContactDetails} from './LabContactDetails';
import {useConnectedLabs} from './useConnectedLabs';

export function LabDetailScreen({route}) {
  const strings = useStrings();
  const labsQuery = useConnectedLabs();
  const lab = labsQuery.data?.find(({id}) => id === route.params.labId);

  if (!lab) {
    return <UnavailableScreen title={strings.labs.lab} query={labsQuery} />;
  }
  const header = (
    <>
      <IdentityCard name={lab.name} subtitle={strings.labs.pricesIn(lab.currency)} />
      <LabContactDetails lab={lab} />
    </>
  );
  return (
    <Screen header={<StackHeader title={strings.labs.lab} />}>
      <LabCatalogue lab={lab} header={header} />
    </Screen>
  );
}
