import type { FeatureResult } from '@seller-console/domain/featuring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '@/components';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';

function Sold({ label, sold }: { label: string; sold: FeatureResult['since'] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = { count: sold.units, units: format.number(sold.units), sales: format.money(sold.sales) };
  return (
    <Column gap="none" grow>
      <Text variant="caption">{label}</Text>
      <Text variant="label">{t('featuring.results.sold', figures)}</Text>
    </Column>
  );
}

export function ResultFigures({ result: { days, since, before } }: { result: FeatureResult }): ReactElement {
  const { t } = useTranslation();
  const strip = { backgroundColor: useTheme().page, borderRadius: radius.control, padding: space.sm };
  const count = { count: days };
  return (
    <Row style={strip} align={before ? 'flex-start' : 'center'}>
      <Sold
        label={days === 0 ? t('featuring.results.today') : t('featuring.results.since', count)}
        sold={since}
      />
      {before ? (
        <Sold label={t('featuring.results.before', count)} sold={before} />
      ) : (
        <Text variant="caption" grow>
          {t('featuring.results.tooLittle')}
        </Text>
      )}
    </Row>
  );
}
