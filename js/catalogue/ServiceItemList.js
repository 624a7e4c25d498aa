import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {Column} from '../ui/Layout';
import {ListRow} from '../ui/lists/ListRow';
import {SectionedList} from '../ui/lists/SectionedList';
import {DetailParamsContext} from '../ui/screen/DetailParamsContext';
import {SelectionOutline} from '../ui/SelectionOutline';
import {Text} from '../ui/Text';
import {joinDetails} from '../utilities/joinDetails';
import {groupServiceItems} from './groupServiceItems';

function ServiceItemRow({serviceItem, currency, isSelected, onPress}) {
  const strings = useStrings();
  const {formatPrice} = useFormatters();
  const {name, material, turnaroundDays, unitPrice, pricingUnit} = serviceItem;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(material, turnaroundDays && strings.catalogue.dayCount(turnaroundDays))}
      aria-current={isSelected}
      onPress={onPress && (() => onPress(serviceItem))}
      value={
        <Column style={styles.price}>
          <Text variant="subtitle" isTabular>
            {formatPrice(unitPrice, currency)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {strings.catalogue.perPricingUnit[pricingUnit]}
          </Text>
        </Column>
      }
    />
  );
}

/** A price list, grouped by restoration type. Rows are buttons when onPressItem is given. Other props go to List. */
export function ServiceItemList({serviceItems, currency, onPressItem, ...listProps}) {
  const strings = useStrings();
  const selectedItemId = useContext(DetailParamsContext)?.serviceItemId;

  function renderItem(serviceItem) {
    const isSelected = serviceItem.id === selectedItemId;
    return (
      <>
        <ServiceItemRow serviceItem={serviceItem} currency={currency} isSelected={isSelected} onPress={onPressItem} />
        {isSelected && <SelectionOutline />}
      </>
    );
  }

  const sections = groupServiceItems(serviceItems).map(({name, serviceItems: items}) => ({
    id: name,
    title: strings.catalogue.groups[name],
    detail: items.length,
    items,
    renderItem,
  }));
  return <SectionedList sections={sections} {...listProps} />;
}

const styles = StyleSheet.create({price: {alignItems: 'flex-end'}});
