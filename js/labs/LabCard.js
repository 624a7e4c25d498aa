import {StyleSheet} from 'react-native';
import {getActiveServiceItemsQuery} from '../catalogue/catalogueQueries';
import {groupServiceItems} from '../catalogue/groupServiceItems';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {Avatar} from '../ui/Avatar';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Divider} from '../ui/Divider';
import {Column, Row} from '../ui/Layout';
import {ListRow} from '../ui/lists/ListRow';
import {SelectionOutline} from '../ui/SelectionOutline';
import {Text} from '../ui/Text';
import {joinDetails} from '../utilities/joinDetails';

const PREVIEW_ITEM_COUNT = 4;

function PricePreview({lab, serviceItems, onShowAll}) {
  const strings = useStrings();
  const {formatPrice} = useFormatters();
  const sortedItems = groupServiceItems(serviceItems).flatMap(group => group.serviceItems);
  const showAllLabel = strings.labs.showAllItems(serviceItems.length);
  return (
    <Column gap={10} style={styles.preview}>
      <Divider />
      {sortedItems.slice(0, PREVIEW_ITEM_COUNT).map(({id, name, unitPrice}) => (
        <Row key={id} gap={12}>
          <Text style={styles.itemName}>{name}</Text>
          <Text variant="bodyStrong" isTabular>
            {formatPrice(unitPrice, lab.currency)}
          </Text>
        </Row>
      ))}
      {serviceItems.length > PREVIEW_ITEM_COUNT && (
        <Button
          label={showAllLabel}
          aria-label={joinDetails(showAllLabel, lab.name)}
          variant="tonal"
          isCompact
          onPress={onShowAll}
        />
      )}
    </Column>
  );
}

/** A connected lab with the first items of its price list. */
export function LabCard({lab, isSelected, onPress}) {
  const strings = useStrings();
  const {data: serviceItems} = useLiveQuery(getActiveServiceItemsQuery(lab.id));
  return (
    <Card gap={0} style={styles.card}>
      <ListRow
        leading={<Avatar name={lab.name} size={48} />}
        title={lab.name}
        subtitle={joinDetails(
          serviceItems && strings.labs.itemCount(serviceItems.length),
          strings.labs.pricesIn(lab.currency),
        )}
        aria-current={isSelected}
        onPress={onPress}
      />
      {serviceItems?.length > 0 && <PricePreview lab={lab} serviceItems={serviceItems} onShowAll={onPress} />}
      {isSelected && <SelectionOutline />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 4},
  preview: {paddingBottom: 10},
  itemName: {flex: 1},
});
