import {Fragment, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {Column} from '../ui/Layout';
import {ListRow} from '../ui/lists/ListRow';
import {RowGroup} from '../ui/lists/RowGroup';
import {DetailParamsContext} from '../ui/screen/DetailParamsContext';
import {SectionHeader} from '../ui/SectionHeader';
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

/** A price list, grouped by restoration type. Rows are buttons when onPressItem is given. */
export function ServiceItemGroups({serviceItems, currency, onPressItem}) {
  const strings = useStrings();
  const selectedItemId = useContext(DetailParamsContext)?.serviceItemId;
  return groupServiceItems(serviceItems).map(group => (
    <Fragment key={group.name}>
      <SectionHeader title={strings.catalogue.groups[group.name]} detail={group.serviceItems.length} />
      <RowGroup>
        {group.serviceItems.map(serviceItem => (
          <Fragment key={serviceItem.id}>
            <ServiceItemRow
              serviceItem={serviceItem}
              currency={currency}
              isSelected={serviceItem.id === selectedItemId}
              onPress={onPressItem}
            />
            {serviceItem.id === selectedItemId && <SelectionOutline />}
          </Fragment>
        ))}
      </RowGroup>
    </Fragment>
  ));
}

const styles = StyleSheet.create({price: {alignItems: 'flex-end'}});
