import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, Row, Tappable, Text, type IconName } from '@/components';
import { DESTINATIONS } from '@/app/destinations';
import { space } from '@/constants/theme';
import { open } from '@/services/navigation';

const SECTIONS = ['Payments', 'Statistics', 'Inventory', 'Returns', 'Featured', 'Settings'] as const;

/** On a phone, the sections that have no tab. */
export function QuickLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('home.links')}>
      <Row wrap gap="none" align="flex-start">
        {SECTIONS.map((name) => (
          <Tappable
            key={name}
            onPress={() => open(name)}
            style={{ width: '33.3%', alignItems: 'center', gap: space.xs, paddingVertical: space.sm }}
          >
            <IconTile
              name={`${DESTINATIONS[name].icon}-outline` as IconName}
              tone={DESTINATIONS[name].tone}
              size={46}
            />
            <Text variant="caption" ink="body" align="center">
              {t(`common.nav.${name}`)}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Card>
  );
}
