import { zodResolver } from '@hookform/resolvers/zod';
import { teamApi } from '@seller-console/domain/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components';
import { Bound, showRefusal } from '@/components/fields';
import { useAction } from '@/hooks/useAction';
import { toast } from '@/services/toast';
import { CodeSender } from './CodeSender';
import { CodeField } from './CredentialFields';

export function AddressProofSheet({ email, onClose }: { email: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(teamApi.proveAddress.body), defaultValues: { code: '' } });
  const prove = useAction(teamApi.proveAddress, {
    onError: (error) => showRefusal(form, error),
    onSuccess() {
      toast.success(t('accounts.proof.done'));
      onClose();
    },
  });
  const submit = form.handleSubmit((body) => prove.mutate({ body }));
  const footer = (
    <Button
      grow
      label={t('accounts.proof.confirm')}
      writes="anyone"
      busy={prove.isPending}
      onPress={submit}
    />
  );
  return (
    <Sheet visible title={t('accounts.proof.title')} onClose={onClose} footer={footer}>
      <CodeSender email={email}>
        <Bound control={form.control} name="code">
          {(field) => <CodeField {...field} onSubmitEditing={() => void submit()} />}
        </Bound>
      </CodeSender>
    </Sheet>
  );
}
