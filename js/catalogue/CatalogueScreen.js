import {useAccount} from '../account/AccountProvider';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/screen/Screen';
import {ScrollContent} from '../ui/screen/ScrollContent';
import {TabHeader} from '../ui/screen/TabHeader';
import {getServiceItemsQuery} from './catalogueQueries';
import {ConnectCodeCard} from './ConnectCodeCard';
import {ServiceItemList} from './ServiceItemList';

export function CatalogueScreen({navigation}) {
  const strings = useStrings();
  const {organization, isReadOnly} = useAccount();
  const serviceItemsQuery = useLiveQuery(getServiceItemsQuery(organization.id));
  const hasItems = serviceItemsQuery.data?.length > 0;
  const newItemAction = {
    label: strings.catalogue.newItem,
    icon: 'plus',
    disabled: isReadOnly,
    onPress: () => navigation.navigate('NewServiceItem'),
  };

  return (
    <Screen
      header={<TabHeader overline={organization.name} title={strings.catalogue.title} />}
      floatingAction={hasItems && newItemAction}>
      <QueryState query={serviceItemsQuery}>
        {serviceItems =>
          hasItems ? (
            <ServiceItemList
              serviceItems={serviceItems}
              currency={organization.currency}
              header={<ConnectCodeCard />}
              onPressItem={({id}) => navigation.navigate('EditServiceItem', {serviceItemId: id})}
            />
          ) : (
            <ScrollContent>
              <ConnectCodeCard />
              <EmptyState icon="tag-outline" {...strings.catalogue.empty} action={newItemAction} />
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
