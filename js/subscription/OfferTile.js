import {StyleSheet} from 'react-native';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {RADII} from '../theme/metrics';
import {Column, Row} from '../ui/Layout';
import {Pill} from '../ui/Pill';
import {RadioMark} from '../ui/RadioMark';
import {Text} from '../ui/Text';
import {Tile} from '../ui/Tile';
import {MONTHS_PER_YEAR} from './getYearlySavingPercent';

export const OFFER_TILE_HEIGHT = 68;

export function OfferTile({offer: {period, price, currency}, savingPercent, ...tileProps}) {
  const texts = useStrings().subscription;
  const {formatPrice} = useFormatters();
  const isYearly = period === 'year';
  return (
    <Tile style={styles.tile} {...tileProps}>
      <Row gap={10}>
        <RadioMark isSelected={tileProps.isSelected} />
        <Column isFlexible>
          <Row isWrapping>
            <Text variant="subtitle">{texts.periods[period]}</Text>
            {isYearly && savingPercent > 0 && <Pill label={texts.saving(savingPercent)} tone="warning" />}
          </Row>
          <Text variant="caption" color="onSurfaceVariant">
            {isYearly
              ? texts.monthlyEquivalent(formatPrice(Math.ceil(price / MONTHS_PER_YEAR), currency))
              : texts.cancelAnyTime}
          </Text>
        </Column>
        <Column style={styles.price}>
          <Text variant="subtitle" isTabular>
            {formatPrice(price, currency)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {texts.perPeriod[period]}
          </Text>
        </Column>
      </Row>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {minHeight: OFFER_TILE_HEIGHT, borderRadius: RADII.card},
  price: {maxWidth: '50%', alignItems: 'flex-end'},
});
