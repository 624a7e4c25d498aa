import {StyleSheet} from 'react-native';
import {useFormatters, useStrings} from '../../strings/LocalizationProvider';
import {useIsCompactLayout} from '../../theme/useIsCompactLayout';
import {Icon} from '../../ui/Icon';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {Tile} from '../../ui/Tile';
import {joinDetails} from '../../utilities/joinDetails';

function ItemTile({serviceItem, currency, isSelected, onPress}) {
  const texts = useStrings().catalogue;
  const {formatPrice} = useFormatters();
  const isFullWidth = useIsCompactLayout();
  const {name, material, unitPrice, pricingUnit, turnaroundDays} = serviceItem;
  return (
    <Tile isSelected={isSelected} onPress={onPress} style={[styles.tile, isFullWidth && styles.fullWidthTile]}>
      <Row gap={2} style={styles.heading}>
        <Text variant="bodyStrong" style={[styles.name, !isSelected && styles.unselectedName]}>
          {name}
        </Text>
        {isSelected && <Icon name="check-circle" size={18} color="primary" />}
      </Row>
      {Boolean(material) && (
        <Text variant="caption" color="onSurfaceVariant">
          {material}
        </Text>
      )}
      <Text variant="caption" color="onSurfaceVariant">
        <Text variant="captionStrong">{formatPrice(unitPrice, currency)}</Text>{' '}
        {joinDetails(texts.perPricingUnit[pricingUnit], turnaroundDays && texts.dayCount(turnaroundDays))}
      </Text>
    </Tile>
  );
}

export function ItemTiles({serviceItems, currency, selectedId, onSelect, ...viewProps}) {
  return (
    <Row isWrapping style={styles.grid} {...viewProps}>
      {serviceItems.map(serviceItem => (
        <ItemTile
          key={serviceItem.id}
          serviceItem={serviceItem}
          currency={currency}
          isSelected={serviceItem.id === selectedId}
          onPress={() => onSelect(serviceItem)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  tile: {flexBasis: '40%', flexGrow: 1, justifyContent: 'flex-start', paddingVertical: 10, paddingRight: 8},
  fullWidthTile: {flexBasis: '100%'},
  heading: {alignItems: 'flex-start'},
  name: {flex: 1},
  // The check mark's width is reserved, so that selecting a tile does not wrap its name and move the shades.
  unselectedName: {marginRight: 20},
});
