import {StyleSheet, View} from 'react-native';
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
          <Row isSpread isWrapping>
            <Text variant="subtitle">{texts.periods[period]}</Text>
            <Text variant="subtitle" isTabular>
              {formatPrice(price, currency)}
            </Text>
          </Row>
          <Row isSpread isWrapping>
            <Text variant="caption" color="onSurfaceVariant">
              {isYearly
                ? texts.monthlyEquivalent(formatPrice(Math.ceil(price / MONTHS_PER_YEAR), currency))
                : texts.cancelAnyTime}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {texts.perPeriod[period]}
            </Text>
          </Row>
        </Column>
      </Row>
      {isYearly && savingPercent > 0 && (
        <View style={styles.saving}>
          <Pill label={texts.saving(savingPercent)} tone="warning" />
        </View>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {minHeight: OFFER_TILE_HEIGHT, paddingVertical: 13, borderRadius: RADII.card},
  saving: {position: 'absolute', top: -13, right: 12},
});
