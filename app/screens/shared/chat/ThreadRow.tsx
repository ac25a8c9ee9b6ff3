import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Thread } from '@shiftlark/core/team/types';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { CountBadge } from '../../../components/CountBadge';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/use-formats';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme';
import { lastLine, threadName } from './thread-words';

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { userId, clock } = useSession();
  const { largeText } = useTheme();
  const navigation = useAppNavigation();
  const { date, dateOf, time } = useFormats();
  const { lastMessageAt: at, unreadCount } = thread;
  const name = threadName(t, thread, userId);
  const line = lastLine(t, thread, userId);
  const when = at && (dateOf(at) === dateOf(clock.now()) ? time(at) : date(dateOf(at), 'dayMonth'));

  return (
    <Card
      flush
      label={
        unreadCount > 0
          ? [t('common.unread', { name, count: unreadCount }), line, when].join(', ')
          : undefined
      }
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <Row
        title={name}
        subtitle={line}
        subtitleLines={2}
        bold={unreadCount > 0}
        icon={thread.kind === 'team' ? 'people' : undefined}
        leading={<Avatar name={name} />}
        end={
          at && (
            <View className={largeText ? 'flex-row items-center gap-3' : 'items-end gap-1'}>
              <Text variant="caption" color="muted" tabular>
                {when}
              </Text>
              <CountBadge count={unreadCount} />
            </View>
          )
        }
      />
    </Card>
  );
}
