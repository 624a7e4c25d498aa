import {Avatar} from './Avatar';
import {Card} from './Card';
import {Column, Row} from './Layout';
import {Text} from './Text';

/** Names the person or organization that a screen is about. children go under the subtitle. */
export function IdentityCard({name, subtitle, children}) {
  return (
    <Card>
      <Row gap={14}>
        <Avatar name={name} size={56} />
        <Column gap={2} isFlexible>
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
      </Row>
    </Card>
  );
}
