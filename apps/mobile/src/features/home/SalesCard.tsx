import { today } from '@seller-console/domain/core';
import type { Home } from '@seller-console/domain/home';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, FittedAmount, Icon, Pill, Row, Tappable, Text } from '@/components';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { open } from '@/services/navigation';
import { useSeller } from '@/services/session-store';

/** Today stands out in the accent colour, and the same weekday last week in white. */
function RecentBars({ days, height }: { days: Home['recentSales']; height: number }): ReactElement {
  const theme = useTheme();
  const format = useFormat();
  const highest = Math.max(...days.map((day) => Number(day.sales))) || 1;
  return (
    <Row aria-hidden gap="xs" align="flex-end">
      {days.map(({ date, sales }, index) => {
        const daysAgo = days.length - 1 - index;
        const compared = daysAgo % 7 === 0;
        const bar = {
          width: '76%',
          height: Math.max(3, (Number(sales) / highest) * height),
          borderRadius: space.xs,
          backgroundColor: daysAgo === 0 ? theme.accent : theme.onHeader,
          opacity: compared ? 1 : 0.28,
        } as const;
        return (
          <Column key={date} gap="xs" align="center" grow>
            <View style={{ height, width: '100%', alignItems: 'center', justifyContent: 'flex-end' }}>
              <View style={bar} />
            </View>
            <Text variant="tag" ink={compared ? 'onHeader' : 'onHeaderMuted'}>
              {format.date(date, 'dd').charAt(0)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

/** Today is not over, so falling short of a whole day is shown as progress and not as a loss. */
function Progress({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (Number(home.lastWeekSales) === 0) return null;
  const percent = Math.round((100 * Number(home.todaySales)) / Number(home.lastWeekSales));
  return percent > 100 ? (
    <Pill
      tone="green"
      icon="trending-up"
      label={t('home.sales.ahead', { percent: format.number(percent - 100) })}
    />
  ) : (
    <Pill tone="navy" label={t('home.sales.share', { percent })} />
  );
}

export function SalesCard({ home, tall }: { home: Home; tall?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { heroGradient } = useTheme();
  const current = home.date >= today(useSeller().timeZone);
  const lastWeek = { amount: format.money(home.lastWeekSales), weekday: format.date(home.date, 'dddd') };
  return (
    <Tappable onPress={() => open('Statistics', { period: 'day' })}>
      <LinearGradient
        colors={heroGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ borderRadius: radius.card, padding: tall ? space.xl : space.lg, gap: space.md }}
      >
        <Column gap="xxs">
          <Row>
            <Text variant="label" ink="onHeaderMuted" grow>
              {current ? t('home.sales.today') : t('home.sales.earlier', { date: format.date(home.date) })}
            </Text>
            <Text variant="caption" ink="onHeaderMuted">
              {t('common.nav.Statistics')}
            </Text>
            <Icon name="chevron-forward" size={16} ink="onHeaderMuted" />
          </Row>
          <FittedAmount variant="display" ink="onHeader">
            {format.money(home.todaySales)}
          </FittedAmount>
          <Row wrap>
            <Text variant="caption" ink="onHeaderMuted">
              {t('home.sales.lastWeek', lastWeek)}
            </Text>
            <Progress home={home} />
          </Row>
        </Column>
        {home.hasProducts && <RecentBars days={home.recentSales} height={tall ? 142 : 44} />}
      </LinearGradient>
    </Tappable>
  );
}
