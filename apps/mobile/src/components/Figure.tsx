import type { ReactElement } from 'react';
import { space } from '@/constants/theme';
import { Card, type CardProps } from './Card';
import { IconTile } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A tile with one figure. */
export function Figure(
  props: Pick<CardProps, 'icon' | 'tone' | 'style' | 'onPress'> & { label: string; value: string },
): ReactElement {
  const { label, value, icon, tone, style, onPress } = props;
  return (
    <Card onPress={onPress} style={[{ flexGrow: 1, flexBasis: 'auto', padding: space.md }, style]}>
      <Row gap="md" align="flex-start">
        {icon && <IconTile name={icon} tone={tone} />}
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Text variant="title">{value}</Text>
          <Text variant="caption">{label}</Text>
        </Column>
      </Row>
    </Card>
  );
}
