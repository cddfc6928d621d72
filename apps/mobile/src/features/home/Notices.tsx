import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Row, Text } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { open } from '@/services/navigation';
import { useSeller } from '@/services/session-store';

const NOTICES = {
  pending_review: { text: 'review', tone: 'amber', icon: 'shield-checkmark-outline' },
  suspended: { text: 'suspended', tone: 'red', icon: 'lock-closed-outline' },
} as const;

export function SellerNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useSeller();
  if (status === 'active') return null;
  const { text, ...look } = NOTICES[status];
  return <Notice {...look} title={t(`home.${text}.title`)} message={t(`home.${text}.message`)} />;
}

export function FirstProduct(): ReactElement {
  const { t } = useTranslation();
  const { wide } = useLayout();
  return (
    <Card title={t('home.firstProduct.title')} icon="bag-handle-outline" tone="purple">
      <Text ink="muted">{t('home.firstProduct.hint')}</Text>
      <Row wrap>
        <Button
          grow={!wide}
          icon="add"
          label={t('home.firstProduct.add')}
          writes="owner"
          onPress={() => open('ProductEditor', { id: 'new' })}
        />
        <Button
          grow={!wide}
          kind="outline"
          label={t('sheets.title')}
          writes="owner"
          onPress={() => open('ImportSheet')}
        />
      </Row>
    </Card>
  );
}
