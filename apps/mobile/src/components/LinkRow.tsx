import type { ReactElement } from 'react';
import { size } from '@/constants/theme';
import type { Headed } from './Card';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A row that opens something. `action` must not be pressable. */
export function LinkRow(props: Headed & { title: string; subtitle?: string; onPress(): void }): ReactElement {
  const { title, subtitle, icon, tone, action, onPress } = props;
  return (
    <Tappable onPress={onPress} style={{ minHeight: size.touch, justifyContent: 'center' }}>
      <Row gap="md">
        {icon && <IconTile name={icon} tone={tone} />}
        <Column gap="none" grow>
          <Text variant="strong">{title}</Text>
          {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        </Column>
        {action}
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Tappable>
  );
}
