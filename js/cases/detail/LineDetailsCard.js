import {memo} from 'react';
import {describeDetails} from '../../restorations/describeLine';
import {LineDetails} from '../../restorations/LineDetails';
import {useStrings} from '../../strings/LocalizationProvider';
import {useToothFormatters} from '../../teeth/useToothFormatters';
import {Card} from '../../ui/Card';
import {Column} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {joinDetails} from '../../utilities/joinDetails';

export const LineDetailsCard = memo(function LineDetailsCard({lines}) {
  const strings = useStrings();
  const {formatTeeth} = useToothFormatters();
  const detailedLines = lines.filter(line => describeDetails(line, strings).length > 0);
  if (detailedLines.length === 0) {
    return null;
  }
  return (
    <Card gap={16}>
      {detailedLines.map(line => (
        <Column key={line.id} gap={8}>
          <Text role="heading" aria-level={2} variant="bodyStrong">
            {joinDetails(line.itemName, formatTeeth(line.teeth))}
          </Text>
          <LineDetails line={line} />
        </Column>
      ))}
    </Card>
  );
});
