import type { ReactElement } from 'react';
import { Row } from './Stack';
import { Text, type Ink } from './Text';

/** A label at the left and its value at the right. */
export function Fact(props: { label: string; value: string; total?: boolean; ink?: Ink }): ReactElement {
  const { label, value, total, ink } = props;
  return (
    <Row align="flex-start" justify="space-between" gap="md">
      <Text variant={total ? 'heading' : 'body'} ink={total ? 'strong' : 'muted'} style={{ flexShrink: 1 }}>
        {label}
      </Text>
      <Text
        variant={total ? 'heading' : 'strong'}
        ink={ink ?? (total ? 'navy' : 'strong')}
        align="right"
        style={{ maxWidth: '65%' }}
        selectable
      >
        {value}
      </Text>
    </Row>
  );
}
