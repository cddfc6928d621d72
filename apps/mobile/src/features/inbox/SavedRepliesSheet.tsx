import { zodResolver } from '@hookform/resolvers/zod';
import { savedReplyApi, savedReplyFields, type SavedReply } from '@seller-console/domain/inbox';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, confirm, IconButton, Loaded, Row, Sheet, Tappable, Text, TextField } from '@/components';
import { Bound, showRefusal } from '@/components/fields/Bound';
import { size } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { mayDiscard } from '@/hooks/useUnsavedChanges';

function SavedReplyEditor({ reply, onDone }: { reply: Partial<SavedReply>; onDone(): void }): ReactElement {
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

  async function close(): Promise<void> {
    if (!isDirty || (await mayDiscard())) onDone();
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
    <Sheet visible title={t(id ? 'inbox.saved.editing' : 'inbox.saved.add')} onClose={close} footer={buttons}>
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

export function SavedRepliesSheet({
  onChoose,
  onClose,
}: {
  onChoose(body: string): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const replies = useApi(savedReplyApi.list, {});
  const [editing, setEditing] = useState<Partial<SavedReply>>();
  if (editing) return <SavedReplyEditor reply={editing} onDone={() => setEditing(undefined)} />;

  const add = (
    <Button
      grow
      kind="outline"
      icon="add"
      label={t('inbox.saved.add')}
      writes="member"
      onPress={() => setEditing({})}
    />
  );
  return (
    <Sheet visible title={t('inbox.saved.title')} onClose={onClose} footer={add}>
      {replies.data?.items.length === 0 && <Text ink="muted">{t('inbox.saved.empty')}</Text>}
      <Loaded query={replies}>
        {({ items }) =>
          items.map((reply) => (
            <Row key={reply.id}>
              <Tappable onPress={() => onChoose(reply.body)} style={{ flex: 1, minHeight: size.touch }}>
                <Text variant="strong">{reply.title}</Text>
                <Text variant="caption" numberOfLines={2}>
                  {reply.body}
                </Text>
              </Tappable>
              <IconButton
                icon="create-outline"
                label={t('inbox.saved.edit', { title: reply.title })}
                writes="member"
                onPress={() => setEditing(reply)}
              />
            </Row>
          ))
        }
      </Loaded>
    </Sheet>
  );
}
