import {useAccount} from '../account/AccountProvider';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useStrings} from '../strings/LocalizationProvider';
import {UnavailableScreen} from '../ui/screen/UnavailableScreen';
import {useLastDefined} from '../utilities/useLastDefined';
import {getServiceItemsQuery} from './catalogueQueries';
import {ServiceItemForm} from './ServiceItemForm';

export function EditServiceItemScreen({route}) {
  const strings = useStrings();
  const {orgId} = useAccount();
  const serviceItemsQuery = useLiveQuery(getServiceItemsQuery(orgId));
  const serviceItem = useLastDefined(serviceItemsQuery.data?.find(({id}) => id === route.params.serviceItemId));

  if (!serviceItem) {
    return <UnavailableScreen title={strings.catalogue.editItem} query={serviceItemsQuery} />;
  }
  return <ServiceItemForm serviceItem={serviceItem} />;
}
