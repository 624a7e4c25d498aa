import {getActiveServiceItemsQuery} from '../catalogue/catalogueQueries';
import {ServiceItemList} from '../catalogue/ServiceItemList';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {QueryState} from '../ui/QueryState';

export function LabCatalogue({lab, header}) {
  const strings = useStrings();
  const serviceItemsQuery = useLiveQuery(getActiveServiceItemsQuery(lab.id));
  const renderEmptyState = () => <EmptyState icon="tag-outline" {...strings.labs.noItems} />;
  return (
    <ServiceItemList
      serviceItems={serviceItemsQuery.data ?? []}
      currency={lab.currency}
      header={header}
      // Its rows are not controls, so without it the list cannot be scrolled by keyboard.
      tabIndex={0}
      ListEmptyComponent={<QueryState query={serviceItemsQuery}>{renderEmptyState}</QueryState>}
    />
  );
}
