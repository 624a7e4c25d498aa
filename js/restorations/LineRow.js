import {StyleSheet} from 'react-native';
import {getLineTotal} from '../../functions/domain/pricing';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {ArchThumbnail} from '../teeth/ArchThumbnail';
import {useToothFormatters} from '../teeth/useToothFormatters';
import {useMinTextWidthStyle} from '../theme/useMinTextWidthStyle';
import {Column, Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {joinDetails} from '../utilities/joinDetails';
import {formatPontics} from './describeLine';
import {LineDetails} from './LineDetails';
import {ShadeChip} from './ShadeChip';

export function isLinePriced(line, currency) {
  return Boolean(currency) && Number.isInteger(line.unitPriceSnapshot);
}

/** One restoration: a line or a line summary. Amounts need currency and line.unitPriceSnapshot. */
export function LineRow({line, currency, action}) {
  const strings = useStrings();
  const {formatPrice} = useFormatters();
  const {formatTeeth, formatToothNumbers, formatTeethInWords, formatGroupTitle} = useToothFormatters();
  const leadingTextStyle = useMinTextWidthStyle(104);
  const {teeth, quantity} = line;
  const isPriced = isLinePriced(line, currency);
  const summaryParts = [
    formatTeeth(teeth),
    formatPontics(line, strings, formatToothNumbers),
    isPriced && `${quantity}\u00a0×\u00a0${formatPrice(line.unitPriceSnapshot, currency)}`,
    !isPriced && quantity > 1 && strings.restorations.quantity(quantity),
  ];
  return (
    <Column gap={10}>
      <Row gap={10} style={styles.topAligned}>
        <ArchThumbnail teeth={teeth} />
        <Column isFlexible>
          <Row isSpread isWrapping gap={0} style={styles.heading}>
            <Text variant="subtitle" style={leadingTextStyle}>
              {line.itemName}
            </Text>
            {isPriced && (
              <Text variant="subtitle" isTabular>
                {formatPrice(getLineTotal(line), currency)}
              </Text>
            )}
          </Row>
          <Row isWrapping gap={4}>
            <Text variant="caption" style={leadingTextStyle}>
              {joinDetails(...summaryParts)}
            </Text>
            {Boolean(line.shade) && <ShadeChip shade={line.shade} />}
          </Row>
          <Text variant="caption" color="onSurfaceVariant">
            {line.groupKind === 'arch' ? formatGroupTitle(line) : formatTeethInWords(teeth)}
          </Text>
        </Column>
      </Row>
      <LineDetails line={line} />
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({
  topAligned: {alignItems: 'flex-start'},
  heading: {alignItems: 'flex-start', columnGap: 8},
});
