import { savedReplyApi, type SavedReply } from '@seller-console/domain/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Loaded, Row, Sheet, Tappable, Text } from '@/components';
import { size } from '@/constants/theme';
import { useApi } from '@/hooks/useApi';
import { SavedReplyEditor } from './SavedReplyEditor';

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
