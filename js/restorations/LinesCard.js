import {Fragment} from 'react';
import {getTotalPrice} from '../../functions/domain/pricing';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {Card} from '../ui/Card';
import {Divider} from '../ui/Divider';
import {Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {isLinePriced, LineRow} from './LineRow';

/** A case's restorations. Without currency it shows no amounts, and the total needs a price on every line. */
export function LinesCard({lines, currency, totalLabel, renderLineAction}) {
  const strings = useStrings();
  const {formatPrice} = useFormatters();
  const hasTotal = lines.length > 0 && lines.every(line => isLinePriced(line, currency));
  return (
    <Card>
      {lines.map((line, index) => (
        <Fragment key={line.id}>
          {index > 0 && <Divider />}
          <LineRow line={line} currency={currency} action={renderLineAction?.(line)} />
        </Fragment>
      ))}
      {hasTotal && (
        <>
          <Divider />
          <Row isSpread isWrapping>
            <Text variant="bodyStrong">{totalLabel ?? strings.restorations.total}</Text>
            <Text variant="title" isTabular>
              {formatPrice(getTotalPrice(lines), currency)}
            </Text>
          </Row>
        </>
      )}
    </Card>
  );
}
