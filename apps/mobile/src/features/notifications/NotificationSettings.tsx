import { notificationApi, notificationKind } from '@seller-console/domain/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Loaded } from '@/components';
import { Toggle } from '@/components/choices';
import { useAction } from '@/hooks/useAction';
import { keyOf, useApi } from '@/hooks/useApi';
import { queryClient } from '@/services/query-cache';
import { PushPermissionNotice } from './PushPermissionNotice';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const preferences = useApi(notificationApi.preferences, {});
  const change = useAction(notificationApi.setPreferences, {
    onSuccess: (saved) => queryClient.setQueryData(keyOf(notificationApi.preferences), saved),
  });
  const saving = change.isPending ? change.variables.body : undefined;
  return (
    <Card title={t('notifications.title')}>
      <PushPermissionNotice />
      <Loaded query={preferences}>
        {(saved) =>
          notificationKind.options.map((kind) => (
            <Toggle
              key={kind}
              label={t(`notifications.kinds.${kind}`)}
              hint={t(`notifications.kindHints.${kind}`)}
              value={saving?.[kind] ?? saved[kind]}
              writes="member"
              onChange={(on) => change.mutate({ body: { [kind]: on } })}
            />
          ))
        }
      </Loaded>
    </Card>
  );
}
