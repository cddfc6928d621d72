import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { Button, Notice } from '@/components';
import { space } from '@/constants/theme';
import { PushService, type PushPermission } from '@/services/push';
import { toast } from '@/services/toast';

const TONES = { granted: 'green', undecided: 'blue', denied: 'amber', unavailable: 'grey' } as const;

export function PushPermissionNotice({ onlyToAsk = false }: { onlyToAsk?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const [permission, setPermission] = useState<PushPermission>();
  useEffect(() => {
    const check = (): void => void PushService.permission().then(setPermission);
    check();
    // It may have been changed in the system's settings.
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, []);
  if (!permission || (onlyToAsk && permission !== 'undecided')) return null;

  const allow = (): Promise<void> => PushService.register().then(setPermission, toast.error);
  const notice = (
    <Notice
      tone={TONES[permission]}
      icon={permission === 'granted' ? 'checkmark-circle-outline' : 'notifications-off-outline'}
      message={t(`notifications.push.${permission}`)}
      action={
        permission === 'undecided' && (
          <Button label={t('notifications.push.allow')} writes="anyone" onPress={allow} />
        )
      }
    />
  );
  return onlyToAsk ? <View style={{ marginBottom: space.sm }}>{notice}</View> : notice;
}
