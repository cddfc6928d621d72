import type { ReactElement } from 'react';
import { size } from '@/constants/theme';
import type { Headed } from './Card';
import { ends } from './ends';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface LinkRowProps extends Headed {
  title: string;
  /** Cuts a title that is only a name. */
  titleLines?: number;
  subtitle?: string;
  onPress(): void;
}

/** A row that opens something. `action` must not be pressable. */
export function LinkRow(props: LinkRowProps): ReactElement {
  const { title, titleLines, subtitle, icon, tone, action, onPress } = props;
  return (
    <Tappable onPress={onPress} style={{ minHeight: size.touch, justifyContent: 'center' }}>
      <Row gap="md">
        {icon && <IconTile name={icon} tone={tone} />}
        <Row grow style={ends.row}>
          <Column gap="none" style={ends.words}>
            <Text variant="strong" numberOfLines={titleLines}>
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
          </Column>
          {action}
        </Row>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Tappable>
  );
}
