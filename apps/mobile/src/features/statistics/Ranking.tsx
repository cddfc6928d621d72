import { sum } from '@seller-console/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ends, Row, Text } from '@/components';
import { ProgressBar } from '@/components/ProgressBar';
import { useFormat } from '@/hooks/useFormat';

const SHOWN_AT_FIRST = 6;

export interface Ranked {
  name: string;
  sales: string;
}

/** Names with their sales, and a bar for each one's share of them all. */
export function Ranking({ rows }: { rows: Ranked[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [expanded, setExpanded] = useState(false);
  const total = sum(rows.map((row) => Number(row.sales))) || 1;
  if (rows.length === 0) return <Text ink="muted">{t('statistics.nothingInWindow')}</Text>;
  return (
    <>
      {rows.slice(0, expanded ? undefined : SHOWN_AT_FIRST).map(({ name, sales }) => (
        <Column key={name} gap="xs">
          <Row gap="md" align="flex-start" style={ends.row}>
            <Text style={ends.words}>{name}</Text>
            <Text variant="strong" style={ends.figure}>
              {format.money(sales)}
            </Text>
          </Row>
          <ProgressBar label={t('statistics.share', { name })} share={Number(sales) / total} />
        </Column>
      ))}
      {rows.length > SHOWN_AT_FIRST && (
        <Button
          kind="plain"
          label={expanded ? t('statistics.showFewer') : t('statistics.showAll', { count: rows.length })}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </>
  );
}
