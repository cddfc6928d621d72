import type { ReactElement } from 'react';
import { ends } from './ends';
import { Row } from './Stack';
import { Text, type Ink } from './Text';

/** A label at the left and its value at the right. */
export function Fact(props: { label: string; value: string; total?: boolean; ink?: Ink }): ReactElement {
  const { label, value, total, ink } = props;
  return (
    <Row align="flex-start" gap="md" style={ends.row}>
      <Text variant={total ? 'heading' : 'body'} ink={total ? 'strong' : 'muted'} style={ends.words}>
        {label}
      </Text>
      <Text
        variant={total ? 'heading' : 'strong'}
        ink={ink ?? (total ? 'navy' : 'strong')}
        align="right"
        style={ends.figure}
        selectable
      >
        {value}
      </Text>
    </Row>
  );
}
