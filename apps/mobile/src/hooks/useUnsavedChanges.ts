import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { confirm } from '@/components/Confirm';
import { guardPage } from '@/services/page-guard';

export function mayDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    danger: true,
  });
}

/** Asks before a screen with unsaved changes is left. Call the function that it gives to leave unasked. */
export function useUnsavedChanges(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const waived = useRef(false);
  useEffect(() => (unsaved ? guardPage() : undefined), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    if (waived.current || (await mayDiscard())) navigation.dispatch(data.action);
  });
  return () => void (waived.current = true);
}
