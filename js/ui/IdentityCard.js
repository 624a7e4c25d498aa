import {useMinTextWidthStyle} from '../theme/useMinTextWidthStyle';
import {Avatar} from './Avatar';
import {Button} from './Button';
import {Card} from './Card';
import {Column, Row} from './Layout';
import {Text} from './Text';

/** Names the person or organization that a screen is about. children go under the subtitle; action is Button props. */
export function IdentityCard({name, subtitle, action, children}) {
  const textStyle = useMinTextWidthStyle(160);
  return (
    <Card>
      <Row gap={14} isWrapping>
        <Avatar name={name} size={56} />
        <Column gap={2} style={textStyle}>
          <Text role="heading" aria-level={2} variant="title">
            {name}
          </Text>
          {Boolean(subtitle) && (
            <Text color="onSurfaceVariant" selectable>
              {subtitle}
            </Text>
          )}
          {children}
        </Column>
        {action && <Button isCompact {...action} />}
      </Row>
    </Card>
  );
}
