import type { OrderDetail } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Icon, Row, Text } from '@/components';
import { radius } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

const STEPS = [
  { status: 'placed', event: 'placed', icon: 'receipt-outline' },
  { status: 'processing', event: 'accepted', icon: 'cube-outline' },
  { status: 'shipped', event: 'shipped', icon: 'airplane-outline' },
  { status: 'delivered', event: 'delivered', icon: 'checkmark' },
] as const;

/** Large text would run the steps together. The history below says the same at any size. */
const inQuarter = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** Steps that are done are navy, the present one is orange, and those to come are outlined. */
export function Steps({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const reached = STEPS.findIndex((step) => step.status === order.status);
  const summary = t('orders.detail.steps', { step: reached + 1, status: t(`orders.status.${order.status}`) });
  return (
    <Row gap="none" align="flex-start" role="img" accessible aria-label={summary}>
      {STEPS.map(({ status, event, icon }, index) => {
        const present = index === reached && status !== 'delivered';
        const done = index <= reached && !present;
        const at = order.timeline.find((entry) => entry.event === event)?.at;
        return (
          <Column key={status} gap="xxs" align="center" grow>
            <Row gap="xs" style={styles.track}>
              <View style={[styles.line, index <= reached && styles.done, index === 0 && styles.unseen]} />
              <View style={[styles.dot, done && styles.done, present && styles.present]}>
                <Icon name={icon} size={17} ink={present ? 'onAccent' : done ? 'onPrimary' : 'muted'} />
              </View>
              <View style={[styles.line, done && styles.done, status === 'delivered' && styles.unseen]} />
            </Row>
            <Text variant="tag" {...inQuarter} ink={present ? 'orange' : done ? 'strong' : 'muted'}>
              {t(`orders.status.${status}`)}
            </Text>
            {at !== undefined && (
              <Text variant="caption" {...inQuarter}>
                {format.date(at, 'D MMM')}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { alignSelf: 'stretch' },
  line: { flex: 1, height: 2, backgroundColor: theme.border },
  dot: {
    width: 34,
    height: 34,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: theme.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: theme.primary, borderColor: theme.primary },
  present: { backgroundColor: theme.accent, borderColor: theme.accent },
  unseen: { opacity: 0 },
}));
