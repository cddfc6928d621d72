import { MAX_INSTRUCTIONS_LENGTH, refundSettingsApi, returnApi } from '@seller-console/domain/returns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components';
import { TextField } from '@/components/fields';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { toast } from '@/services/toast';
import type { DecisionSheetProps } from './decision-sheets';

interface ApproveSheetProps extends DecisionSheetProps {
  ids: string[];
  subtitle?: string;
  onDecided?(): void;
}

export function ApproveSheet({
  ids,
  subtitle,
  visible,
  onClose,
  onDecided,
}: ApproveSheetProps): ReactElement {
  const { t } = useTranslation();
  const settings = useApi(refundSettingsApi.get, {});
  const [typed, setTyped] = useState<string>();
  const instructions = typed ?? settings.data?.returnInstructions ?? '';
  const approve = useAction(returnApi.approveMany, {
    onSuccess({ approved, refused: [refused, ...alsoRefused] }) {
      const done = approved.length > 0 ? t('returns.approve.done', { count: approved.length }) : undefined;
      const more =
        alsoRefused.length > 0 ? t('returns.approve.alsoRefused', { count: alsoRefused.length }) : '';
      if (refused) toast.error(`${refused.message} ${more}`.trim(), { detail: done });
      else if (done) toast.success(done);
      setTyped(undefined);
      onClose();
      onDecided?.();
    },
  });

  const count = ids.length;
  const confirm = (
    <Button
      grow
      writes="member"
      label={t('returns.approve.confirm', { count })}
      busy={approve.isPending}
      disabled={settings.isLoading || count === 0}
      onPress={() => approve.mutate({ body: { ids, instructions } })}
    />
  );
  return (
    <Sheet {...{ visible, subtitle, onClose }} title={t('returns.approve.title', { count })} footer={confirm}>
      <TextField
        multiline
        label={t('returns.approve.instructions')}
        hint={t('returns.approve.hint')}
        placeholder={t('returns.approve.placeholder')}
        maxLength={MAX_INSTRUCTIONS_LENGTH}
        value={instructions}
        onChange={setTyped}
      />
    </Sheet>
  );
}
