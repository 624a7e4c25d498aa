import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../account/AccountProvider';
import {getActiveServiceItemsQuery} from '../catalogue/catalogueQueries';
import {ConnectCodeCard} from '../catalogue/ConnectCodeCard';
import {getLabLinksQuery} from '../labs/labQueries';
import {useNewPrescriptionAction} from '../prescription/useNewPrescriptionAction';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {ListRow} from '../ui/lists/ListRow';
import {RowGroup} from '../ui/lists/RowGroup';
import {ScrollContent} from '../ui/screen/ScrollContent';

function DentistGuidance() {
  const navigation = useNavigation();
  const strings = useStrings();
  const {data: labLinks} = useLiveQuery(getLabLinksQuery(useAccount().orgId));
  const newPrescriptionAction = useNewPrescriptionAction();
  return (
    <>
      <EmptyState
        icon="tooth-outline"
        title={strings.home.noCases}
        message={strings.home.sendFirstCase}
        action={newPrescriptionAction}
      />
      {labLinks?.length === 0 && (
        <RowGroup>
          <ListRow icon="link-variant" {...strings.home.connectLab} onPress={() => navigation.navigate('ConnectLab')} />
        </RowGroup>
      )}
    </>
  );
}

function LabOwnerGuidance() {
  const navigation = useNavigation();
  const strings = useStrings();
  const {orgId, isReadOnly} = useAccount();
  const {data: serviceItems} = useLiveQuery({...getActiveServiceItemsQuery(orgId), limit: 1});
  const isCatalogueEmpty = !serviceItems?.length;
  const firstItemAction = {
    label: strings.home.addFirstItem,
    icon: 'plus',
    disabled: isReadOnly,
    onPress: () => navigation.navigate('NewServiceItem'),
  };
  const catalogueAction = {
    label: strings.home.addMoreItems,
    variant: 'tonal',
    onPress: () => navigation.navigate('Catalogue'),
  };
  return (
    <>
      <EmptyState
        icon="inbox-arrow-down-outline"
        title={strings.home.noCases}
        message={isCatalogueEmpty ? strings.home.fillCatalogue : strings.home.shareConnectCode}
        action={isCatalogueEmpty ? firstItemAction : catalogueAction}
      />
      <ConnectCodeCard />
    </>
  );
}

function EmployeeGuidance() {
  const strings = useStrings();
  return (
    <EmptyState icon="inbox-arrow-down-outline" title={strings.home.noCases} message={strings.home.awaitAssignment} />
  );
}

const GUIDANCE_BY_ROLE = {dentist: DentistGuidance, technician: LabOwnerGuidance, employee: EmployeeGuidance};

/** Leads a new account to its first case. */
export function NoCases() {
  const Guidance = GUIDANCE_BY_ROLE[useAccount().role];
  return (
    <ScrollContent>
      <Guidance />
    </ScrollContent>
  );
}
