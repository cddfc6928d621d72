import { zodResolver } from '@hookform/resolvers/zod';
import {
  currentPassword,
  oneTimeCode,
  payoutAccountRef,
  sellerApi,
  teamApi,
} from '@seller-console/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button, Fact, Sheet } from '@/components';
import { Bound, showRefusal, TextField } from '@/components/fields';
import { closeUnlessKept } from '@/components/sheet/closing';
import { CodeField, CodeSender, PasswordField, PasswordManagerForm } from '@/features/accounts';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useSeller, useSession } from '@/services/session-store';
import { toast } from '@/services/toast';

const schemaFor = (byCode: boolean) =>
  z.object({
    payoutAccountRef,
    password: byCode ? z.string() : currentPassword,
    code: byCode ? oneTimeCode : z.string(),
  });

export function PayoutAccountSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const email = useSession((session) => session.account?.email ?? '');
  const hasPassword = useApi(teamApi.standing, {}).data?.hasPassword ?? true;
  const current = useSeller().payoutAccountRef;
  const [prefersCode, setPrefersCode] = useState(false);
  const byCode = prefersCode || !hasPassword;
  const form = useForm({
    resolver: zodResolver(schemaFor(byCode)),
    defaultValues: { payoutAccountRef: '', password: '', code: '' },
  });
  const save = useAction(sellerApi.update, {
    onError: (error) => showRefusal(form, error),
    onSuccess() {
      toast.success(t('settings.payout.saved'));
      onClose();
    },
  });
  const submit = form.handleSubmit(({ password, code, ...change }) =>
    save.mutate({ body: { ...change, ...(byCode ? { code } : { password }) } }),
  );
  const close = () => closeUnlessKept(form.getValues('payoutAccountRef') !== '', onClose);
  const footer = (
    <Button grow label={t('common.save')} writes="owner" busy={save.isPending} onPress={submit} />
  );
  return (
    <Sheet visible title={t('settings.payout.title')} onClose={close} footer={footer}>
      <Fact label={t('settings.payout.current')} value={current ?? t('settings.payout.none')} />
      <Bound control={form.control} name="payoutAccountRef">
        {(field) => (
          <TextField
            label={t('settings.payout.reference')}
            hint={t('settings.payout.referenceHint')}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            {...field}
          />
        )}
      </Bound>
      {byCode ? (
        <CodeSender email={email}>
          <Bound control={form.control} name="code">
            {(field) => <CodeField {...field} />}
          </Bound>
        </CodeSender>
      ) : (
        <PasswordManagerForm username={email} onSubmit={submit}>
          <Bound control={form.control} name="password">
            {(field) => (
              <PasswordField
                label={t('settings.payout.password')}
                onSubmitEditing={() => void submit()}
                {...field}
              />
            )}
          </Bound>
        </PasswordManagerForm>
      )}
      {hasPassword && (
        <Button
          kind="plain"
          label={t(byCode ? 'settings.payout.usePassword' : 'settings.payout.useCode')}
          onPress={() => setPrefersCode(!byCode)}
        />
      )}
    </Sheet>
  );
}
