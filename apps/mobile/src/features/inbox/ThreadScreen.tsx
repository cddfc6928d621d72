import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Missing, Screen } from '@/components';
import { useBottomOfScreen } from '@/components/toast/covered-bottom';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { open, useParams } from '@/services/navigation';
import { Conversation } from './Conversation';
import { MarkUnreadButton } from './MarkUnreadButton';
import { usePaneStyles } from './ThreadPane';
import { useThread } from './useThread';

export default function ThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { wide, gutter } = useLayout();
  const query = useThread(useParams<'Thread'>().id);
  const thread = query.data;
  const { pane } = usePaneStyles();
  // The newest messages are at the bottom.
  useBottomOfScreen(useIsFocused());
  return (
    <Screen
      title={thread?.buyerCompany ?? t('inbox.title')}
      subtitle={thread && t(`inbox.kinds.${thread.kind}`)}
      body="fill"
      actions={thread && <MarkUnreadButton thread={thread} kind="header" onMarked={() => open('Inbox')} />}
    >
      {thread ? (
        <Column grow style={wide && [pane, { marginHorizontal: gutter }]}>
          <Conversation key={thread.id} thread={thread} />
        </Column>
      ) : (
        <Column style={{ padding: space.lg }}>
          <Missing query={query} />
        </Column>
      )}
    </Screen>
  );
}
