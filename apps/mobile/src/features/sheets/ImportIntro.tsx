import { SHEET_LIMITS } from '@seller-console/domain/sheets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, IconTile, Row, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { MEGABYTES } from './useSheetImport';

const POINTS = [
  { text: 'match', name: 'barcode-outline', tone: 'blue' },
  { text: 'headings', name: 'git-compare-outline', tone: 'purple' },
  { text: 'stock', name: 'layers-outline', tone: 'amber' },
  { text: 'exported', name: 'sync-outline', tone: 'green' },
] as const;

export function ImportIntro({ onPick }: { onPick(): unknown }): ReactElement {
  const { t } = useTranslation();
  const rows = useFormat().number(SHEET_LIMITS.rows);
  return (
    <>
      <Card style={{ paddingVertical: 0 }}>
        <EmptyState
          icon="cloud-upload-outline"
          tone="green"
          title={t('sheets.intro.title')}
          hint={t('sheets.intro.hint', { rows, megabytes: MEGABYTES })}
          action={<Button label={t('sheets.choose')} writes="owner" onPress={onPick} />}
        />
      </Card>
      <Card title={t('sheets.intro.howTitle')}>
        {POINTS.map(({ text, ...tile }) => (
          <Row key={text} gap="md">
            <IconTile {...tile} size={36} />
            <Text grow>{t(`sheets.intro.${text}`)}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}
