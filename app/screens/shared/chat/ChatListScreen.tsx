import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIssueRecipient } from '../../../api/issues';
import { directTo } from '../../../api/messages';
import { useThreads } from '../../../api/threads';
import { Button, type Action } from '../../../components/Button';
import { ChoicePills } from '../../../components/ChoicePills';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../navigation/routes';
import { useAccount } from '../../../store/hooks';
import { IssueList } from './IssueList';
import { ThreadRow } from './ThreadRow';

function NoMessages(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const navigation = useAppNavigation();
  const supervisor = useIssueRecipient();
  const offer: Action | undefined = supervisor && {
    icon: 'chatbubble',
    label: t('chat.messagePerson', { name: supervisor.displayName }),
    onPress: () => navigation.navigate('Thread', directTo(user.id, supervisor)),
  };
  return (
    <EmptyState
      icon="chatbubbles"
      title={t('chat.empty')}
      action={supervisor?.id === user.id ? undefined : offer}
    />
  );
}

function ThreadList(): ReactElement {
  const threads = useThreads();
  // A team's thread is listed before anyone has written in it.
  const areSilent = threads.data?.length && threads.data.every(({ lastMessage }) => !lastMessage);
  return (
    <QueryList
      reorders
      query={threads}
      empty={<NoMessages />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ThreadRow thread={item} />}
      ListFooterComponent={areSilent ? NoMessages : null}
    />
  );
}

export function ChatListScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<'all' | 'issues'>('all');
  const handlesIssues = user.role === 'supervisor' || user.isAdmin;

  return (
    <Screen
      title={t('common.tabs.Chat')}
      scroll={false}
      footer={
        <Button
          icon="create"
          label={t('chat.newMessage')}
          onPress={() => navigation.navigate('NewMessage')}
        />
      }
    >
      {handlesIssues && (
        <View className="border-b border-divider px-4 py-2">
          <ChoicePills
            fill
            label={t('chat.filter')}
            options={[
              { value: 'all', label: t('chat.all'), icon: 'chatbubbles' },
              { value: 'issues', label: t('chat.issues'), icon: 'warning' },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      {handlesIssues && filter === 'issues' ? <IssueList /> : <ThreadList />}
    </Screen>
  );
}
