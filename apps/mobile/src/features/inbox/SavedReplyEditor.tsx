import { zodResolver } from '@hookform/resolvers/zod';
import { savedReplyApi, savedReplyFields, type SavedReply } from '@seller-console/domain/inbox';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, confirm, Sheet } from '@/components';
import { Bound, showRefusal, TextField } from '@/components/fields';
import { closeUnlessKept } from '@/components/sheet/closing';
import { useAction } from '@/hooks/useAction';

export function SavedReplyEditor({
  reply,
  onDone,
}: {
  reply: Partial<SavedReply>;
  onDone(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { id, title = '', body = '' } = reply;
  const form = useForm({ resolver: zodResolver(savedReplyFields), defaultValues: { title, body } });
  const { isDirty } = form.formState;
  const outcome = { onSuccess: onDone, onError: (error: Error) => showRefusal(form, error) };
  const create = useAction(savedReplyApi.create, outcome);
  const update = useAction(savedReplyApi.update, outcome);
  const remove = useAction(savedReplyApi.remove, outcome);
  const save = form.handleSubmit((fields) =>
    id ? update.mutate({ params: { id }, body: fields }) : create.mutate({ body: fields }),
  );

  async function askToRemove(id: string): Promise<void> {
    const question = {
      title: t('inbox.saved.removeTitle'),
      message: t('inbox.saved.removeMessage', { title }),
    };
    if (await confirm({ ...question, confirmLabel: t('inbox.saved.remove'), danger: true }))
      remove.mutate({ params: { id } });
  }

  const buttons = (
    <>
      {id && (
        <Button
          kind="danger"
          label={t('inbox.saved.remove')}
          writes="member"
          onPress={() => askToRemove(id)}
        />
      )}
      <Button
        grow
        label={t('common.save')}
        writes="member"
        busy={create.isPending || update.isPending}
        onPress={save}
      />
    </>
  );
  return (
    <Sheet
      visible
      title={t(id ? 'inbox.saved.editing' : 'inbox.saved.add')}
      onClose={() => closeUnlessKept(isDirty, onDone)}
      footer={buttons}
    >
      <Bound control={form.control} name="title">
        {(field) => <TextField label={t('inbox.saved.name')} {...field} />}
      </Bound>
      <Bound control={form.control} name="body">
        {(field) => (
          <TextField multiline label={t('inbox.saved.text')} hint={t('inbox.saved.hint')} {...field} />
        )}
      </Bound>
    </Sheet>
  );
}
