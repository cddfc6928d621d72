import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, type ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useOnline } from '@/services/connectivity';
import { messageOf } from '@/services/i18n';
import { Button } from './Button';
import { retryFailedReads } from './failed-reads';
import { IconTile, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export function EmptyState(props: {
  icon: IconName;
  tone?: ToneName;
  title: string;
  hint?: string;
  action?: ReactNode;
}): ReactElement {
  const { icon, tone, title, hint, action } = props;
  return (
    <Column align="center" style={{ paddingVertical: space.xxl, paddingHorizontal: space.lg }}>
      <IconTile name={icon} tone={tone} size={56} />
      <Text variant="title" align="center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text ink="muted" align="center" style={{ maxWidth: 360 }}>
          {hint}
        </Text>
      )}
      {action}
    </Column>
  );
}

const FADING = [0.7, 0.58, 0.46, 0.34];

function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useTheme().border;
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {FADING.map((opacity) => (
        <View key={opacity} style={{ height: 84, backgroundColor, borderRadius: radius.card, opacity }} />
      ))}
    </Column>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** What stands in for data that is not here: loading, offline, or failed with a retry. */
export function Missing({ query }: { query: Loadable<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (!useOnline())
    return (
      <EmptyState icon="cloud-offline-outline" title={t('common.notSaved')} hint={t('common.notSavedHint')} />
    );
  if (!query.error) return <Skeleton />;
  const retry = (
    <Button label={t('common.retry')} onPress={() => Promise.all([query.refetch(), retryFailedReads()])} />
  );
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('common.loadFailed')}
      hint={messageOf(query.error)}
      action={retry}
    />
  );
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  return query.data === undefined ? <Missing query={query} /> : children(query.data);
}
