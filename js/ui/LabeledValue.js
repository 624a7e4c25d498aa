import {Column} from './Layout';
import {Text} from './Text';

/** A caption above a value. Other props go to the value's Text. */
export function LabeledValue({label, value, style, ...textProps}) {
  return (
    <Column gap={2} style={style}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text {...textProps}>{value}</Text>
    </Column>
  );
}
