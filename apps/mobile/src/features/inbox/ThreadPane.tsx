import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Loaded, Row, Text } from '@/components';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Conversation } from './Conversation';
import { MarkUnreadButton } from './MarkUnreadButton';
import { useThread } from './useThread';

function ChosenThread({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = usePaneStyles();
  return (
    <Loaded query={useThread(id)}>
      {(thread) => (
        <>
          <Row style={styles.heading}>
            <Column gap="none" grow>
              <Text variant="title" role="heading" aria-level={2} numberOfLines={1}>
                {thread.buyerCompany}
              </Text>
              <Text variant="caption">{t(`inbox.kinds.${thread.kind}`)}</Text>
            </Column>
            <MarkUnreadButton thread={thread} kind="plain" onMarked={onClose} />
          </Row>
          <Conversation thread={thread} />
        </>
      )}
    </Loaded>
  );
}

/** The thread beside the list, on a desktop. */
export function ThreadPane({ id, onClose }: { id: string | undefined; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="none" grow justify="center" style={usePaneStyles().pane}>
      {id ? (
        <ChosenThread key={id} id={id} onClose={onClose} />
      ) : (
        <EmptyState icon="chatbubbles-outline" title={t('inbox.choose')} hint={t('inbox.chooseHint')} />
      )}
    </Column>
  );
}

export const usePaneStyles = themedStyles((theme) => ({
  pane: {
    marginTop: space.md,
    marginBottom: space.lg,
    backgroundColor: theme.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: theme.border,
    overflow: 'hidden',
  },
  heading: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: theme.border,
  },
}));
