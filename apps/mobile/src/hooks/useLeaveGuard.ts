import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components';

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(unsaved: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      danger: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
}
