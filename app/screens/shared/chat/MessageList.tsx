import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalDate } from '@shiftlark/core/time/types';
import type { MessageView } from '../../../api/chat-overlay';
import type { LoadedPages } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/use-formats';
import { useSession } from '../../../store/hooks';
import { MessageItem } from './MessageItem';
import { useHeldBottom } from './use-held-bottom';

const FROM_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface Entry {
  message: MessageView;
  /** Set on the first message of each day. */
  day: LocalDate | null;
}

interface MessageListProps {
  messages: MessageView[];
  older: Pick<LoadedPages<unknown>, 'hasMore' | 'loadingMore' | 'loadMore'>;
  namesSender: boolean;
}

export function MessageList({ messages, older, namesSender }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const formats = useFormats();
  const list = useRef<FlashListRef<Entry>>(null);
  const holdBottom = useHeldBottom(list);
  const entries = useMemo(() => {
    const days = messages.map(({ sentAt }) => formats.dateOf(sentAt));
    return messages.map((message, at): Entry => ({
      message,
      day: days[at] === days[at - 1] ? null : (days[at] ?? null),
    }));
  }, [messages, formats]);

  // Whoever sends from further up is shown their message. Other people's never move a reader.
  const newest = messages.at(-1);
  const ownNewestId = newest?.senderId === userId ? newest.id : null;
  useEffect(() => {
    if (ownNewestId) void list.current?.scrollToEnd({ animated: false });
  }, [ownNewestId]);

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={entries}
      keyExtractor={({ message }) => message.id}
      getItemType={({ message }) => (message.issue ? 'issue' : 'bubble')}
      maintainVisibleContentPosition={FROM_BOTTOM}
      keyboardShouldPersistTaps="handled"
      onLayout={holdBottom}
      onStartReached={older.loadMore}
      ListHeaderComponent={
        older.hasMore ? (
          <Button
            variant="quiet"
            label={t('chat.loadOlder')}
            busy={older.loadingMore}
            onPress={older.loadMore}
          />
        ) : null
      }
      renderItem={({ item: { message, day } }) => (
        <View className="px-4 pb-2">
          {day !== null && (
            <Text
              role="heading"
              variant="caption"
              weight="semibold"
              color="secondary"
              className="py-2 text-center"
            >
              {formats.day(day)}
            </Text>
          )}
          <MessageItem message={message} namesSender={namesSender} />
        </View>
      )}
    />
  );
}
