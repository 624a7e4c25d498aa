import {getActiveServiceItemsQuery} from '../catalogue/catalogueQueries';
import {ServiceItemGroups} from '../catalogue/ServiceItemGroups';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {QueryState} from '../ui/QueryState';

export function LabCatalogue({lab}) {
  const strings = useStrings();
  const serviceItemsQuery = useLiveQuery(getActiveServiceItemsQuery(lab.id));
  return (
    <QueryState query={serviceItemsQuery}>
      {serviceItems =>
        serviceItems.length > 0 ? (
          <ServiceItemGroups serviceItems={serviceItems} currency={lab.currency} />
        ) : (
          <EmptyState icon="tag-outline" {...strings.labs.noItems} />
        )
      }
    </QueryState>
  );
}
