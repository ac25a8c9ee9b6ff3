import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { withData } from '../../../api/hooks';
import { useMessages } from '../../../api/messages';
import { useMarkRead, useThreads } from '../../../api/threads';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useParams } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { threadName } from './thread-words';

export function ThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { threadId, recipient, shot } = useParams<'Thread'>();
  const threads = useThreads().data;
  const thread = threads?.find(({ id }) => id === threadId);
  const other = thread?.kind === 'direct' ? thread.person : undefined;
  const destination = { threadId, recipient: other ?? recipient };
  const messages = useMessages(destination);
  useMarkRead(thread, messages.newestSeq, useIsFocused());
  // A thread that nobody has started is known to be empty, even with no signal.
  const isUnstarted = recipient && threads && !thread;

  return (
    <Screen
      title={thread ? threadName(t, thread, userId) : (recipient?.displayName ?? t('common.tabs.Chat'))}
      scroll={false}
      footer={
        other?.active === false ? (
          <Notice tone="idle" icon="person-remove" text={t('chat.left', { name: other.displayName })} />
        ) : (
          <Composer destination={destination} recoveredShot={shot} />
        )
      }
    >
      <QueryState
        query={isUnstarted ? withData(messages, messages.data ?? []) : messages}
        empty={<EmptyState icon="chatbubbles" title={t('chat.empty')} text={t('chat.emptyAdvice')} />}
      >
        {(items) => <MessageList messages={items} older={messages} namesSender={thread?.kind === 'team'} />}
      </QueryState>
    </Screen>
  );
}
