import type { Instant } from '@seller-console/domain';
import type { ReactElement } from 'react';
import type { ToneName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TimelineMark {
  name: IconName;
  tone: ToneName;
}

interface TimelineEntryProps {
  mark: TimelineMark;
  title: string;
  entry: { at: Instant; actor: string; note: string | null };
}

export function TimelineEntry({ mark, title, entry: { at, actor, note } }: TimelineEntryProps): ReactElement {
  const { dateTime } = useFormat();
  return (
    <Row gap="md" align="flex-start">
      <IconTile {...mark} size={32} />
      <Column gap="none" grow>
        <Text variant="strong">{title}</Text>
        {note !== null && <Text selectable>{note}</Text>}
        <Text variant="caption">{`${dateTime(at)} · ${actor}`}</Text>
      </Column>
    </Row>
  );
}
