import type { FeatureResult } from '@seller-console/domain/featuring';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '@/components';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';

type Sales = FeatureResult['since'];

const half = { flexGrow: 1, flexShrink: 1, flexBasis: 144 };

function Sold({ label, sold, children }: { label: string; sold: Sales; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = { count: sold.units, units: format.number(sold.units), sales: format.money(sold.sales) };
  return (
    <Column gap="none" style={half}>
      <Row gap="xs" wrap>
        <Text variant="caption">{label}</Text>
        {children}
      </Row>
      <Text variant="label">{t('featuring.results.sold', figures)}</Text>
    </Column>
  );
}

function Change({ since, before }: { since: Sales; before: Sales }): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormat();
  const percent = Math.round((100 * Number(since.sales)) / Number(before.sales)) - 100;
  if (!Number.isFinite(percent) || percent === 0) return null;
  return (
    <Text variant="tag" ink={percent > 0 ? 'green' : 'red'}>
      {t(percent > 0 ? 'featuring.results.up' : 'featuring.results.down', {
        percent: number(Math.abs(percent)),
      })}
    </Text>
  );
}

export function ResultFigures({ result: { days, since, before } }: { result: FeatureResult }): ReactElement {
  const { t } = useTranslation();
  const strip = { backgroundColor: useTheme().page, borderRadius: radius.control, padding: space.sm };
  const count = { count: days };
  return (
    <Row wrap style={strip} align={before ? 'flex-start' : 'center'}>
      <Sold
        label={days === 0 ? t('featuring.results.today') : t('featuring.results.since', count)}
        sold={since}
      >
        {before && <Change since={since} before={before} />}
      </Sold>
      {before ? (
        <Sold label={t('featuring.results.before', count)} sold={before} />
      ) : (
        <Text variant="caption" style={half}>
          {t('featuring.results.tooLittle')}
        </Text>
      )}
    </Row>
  );
}
