import { countryName } from '@seller-console/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Pill, Row, Text } from '@/components';
import { useSeller } from '@/services/session-store';

const STATUS_TONES = { pending_review: 'amber', active: 'green', suspended: 'red' } as const;

export function BusinessCard(): ReactElement {
  const { t } = useTranslation();
  const { businessName, country, currency, timeZone, status } = useSeller();
  return (
    <Card>
      <Row gap="md">
        <IconTile name="storefront-outline" tone="orange" size={56} />
        <Column gap="xxs" align="flex-start" grow>
          <Text variant="title" numberOfLines={2}>
            {businessName}
          </Text>
          <Text variant="caption">
            {[countryName(country), currency, timeZone.replaceAll('_', ' ')].join(' · ')}
          </Text>
          <Pill label={t(`settings.status.${status}`)} tone={STATUS_TONES[status]} />
        </Column>
      </Row>
    </Card>
  );
}
