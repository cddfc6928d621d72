import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Sheet } from './sheet/Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useQuestion = create<{ asked?: Question & { resolve(yes: boolean): void } }>(() => ({}));

/** Asks before something that cannot be undone. Alert.alert does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().asked?.resolve(false);
  return new Promise((resolve) => useQuestion.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const { asked } = useQuestion();
  if (!asked) return null;
  const answer = (yes: boolean) => () => {
    useQuestion.setState({ asked: undefined });
    asked.resolve(yes);
  };
  const buttons = (
    <>
      <Button grow kind="outline" label={asked.cancelLabel ?? t('common.cancel')} onPress={answer(false)} />
      <Button
        grow
        kind={asked.danger ? 'danger' : 'primary'}
        label={asked.confirmLabel}
        onPress={answer(true)}
      />
    </>
  );
  return (
    <Sheet visible title={asked.title} onClose={answer(false)} footer={buttons}>
      <Text>{asked.message}</Text>
    </Sheet>
  );
}
