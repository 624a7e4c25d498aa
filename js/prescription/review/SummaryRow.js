import {Button} from '../../ui/Button';
import {IconCircle} from '../../ui/IconCircle';
import {LabeledValue} from '../../ui/LabeledValue';
import {Column, Row} from '../../ui/Layout';

/** action takes Button props. */
export function SummaryRow({icon, label, value, action}) {
  return (
    <Row gap={10}>
      <IconCircle icon={icon} />
      <Column isFlexible>
        <LabeledValue label={label} value={value} variant="subtitle" />
      </Column>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}
