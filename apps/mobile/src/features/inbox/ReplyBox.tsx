import {
  fillSavedReply,
  MAX_MESSAGE_LENGTH,
  messageBody,
  type ThreadDetail,
} from '@seller-console/domain/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Column, IconButton, Notice, Row, Text } from '@/components';
import { useFieldStyles } from '@/components/fields';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useIsSuspended } from '@/hooks/usePermissions';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import { messageOf } from '@/services/i18n';
import { toast } from '@/services/toast';
import { queueReply } from './outbox';
import { SavedRepliesSheet } from './SavedRepliesSheet';
import { addToDraft, setDraft, useDrafts, useOutbox } from './stores';
import { useReplyInput } from './useReplyInput';

const COUNT_FROM = MAX_MESSAGE_LENGTH - 500;

/** `upToSeq` is the last message that a reply written now answers. */
export function ReplyBox({ thread, upToSeq }: { thread: ThreadDetail; upToSeq: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const field = useFieldStyles();
  const theme = useTheme();
  const format = useFormat();
  const suspended = useIsSuspended();
  const text = useDrafts(({ drafts }) => drafts[thread.id] ?? '');
  const ready = [useDrafts(({ loaded }) => loaded), useOutbox(({ loaded }) => loaded)].every(Boolean);
  const [problem, setProblem] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const input = useReplyInput(text, send);

  function send(): void {
    // From the store, so that a double tap finds the box already empty.
    const { data: body, error } = messageBody.safeParse(useDrafts.getState().drafts[thread.id] ?? '');
    if (error) return setProblem(messageOf(error.issues[0]?.message));
    haptics.tick();
    queueReply({ threadId: thread.id, body, upToSeq }).catch(() =>
      toast.error(t('inbox.notStored'), { detail: t('inbox.notStoredHint') }),
    );
    type('');
  }

  function type(typed: string): void {
    setProblem(undefined);
    setDraft(thread.id, typed);
  }

  function insertSavedReply(body: string): void {
    const { text: filled, missing } = fillSavedReply(body, thread);
    addToDraft(thread.id, filled);
    setProblem(
      missing.length > 0 ? t('inbox.saved.missing', { placeholders: missing.join(', ') }) : undefined,
    );
    setChoosing(false);
  }

  if (suspended) {
    return (
      <Column style={styles.frame}>
        <Notice message={t('inbox.suspended')} />
      </Column>
    );
  }
  return (
    <Column gap="xs" style={styles.frame}>
      {problem && (
        <Text variant="caption" ink="red" role="alert" style={styles.note}>
          {problem}
        </Text>
      )}
      {text.length >= COUNT_FROM && (
        <Text variant="caption" ink={text.length > MAX_MESSAGE_LENGTH ? 'red' : 'muted'} style={styles.note}>
          {t('inbox.length', { length: format.number(text.length), max: format.number(MAX_MESSAGE_LENGTH) })}
        </Text>
      )}
      <Row align="flex-end" gap="xs">
        <IconButton
          icon="flash-outline"
          label={t('inbox.saved.title')}
          disabled={!ready}
          onPress={() => setChoosing(true)}
        />
        <TextInput
          multiline
          aria-label={t('inbox.reply')}
          placeholder={t('inbox.replyPlaceholder')}
          placeholderTextColor={theme.muted}
          editable={ready}
          value={text}
          onChangeText={type}
          style={[field.box, field.text, styles.input]}
          {...input}
        />
        <IconButton
          kind="primary"
          icon="send"
          label={t('inbox.send')}
          disabled={!ready}
          onPress={send}
          style={styles.send}
        />
      </Row>
      {choosing && <SavedRepliesSheet onChoose={insertSavedReply} onClose={() => setChoosing(false)} />}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { padding: space.sm, backgroundColor: theme.card, borderTopWidth: 1, borderColor: theme.border },
  note: { paddingHorizontal: space.sm },
  input: { flex: 1, minWidth: 0, maxHeight: 154, borderRadius: radius.pill },
  send: { borderRadius: radius.sheet, marginLeft: space.xs },
}));
