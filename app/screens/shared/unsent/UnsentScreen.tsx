import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnsentCounts, useUnsentItems } from '../../../api/unsent';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useTrySave } from '../../../hooks/use-try-save';
import type { UnsentItem } from '../../../outbox/unsent';
import { useRefresh } from '../../../store/hooks';
import { UnsentCard } from './UnsentCard';

function DiscardSheet({ item, onClose }: { item: UnsentItem; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const trySave = useTrySave();
  return (
    <ConfirmSheet
      open
      title={t('unsent.discardQuestion')}
      text={t(item.clockType ? 'unsent.discardClockWarning' : 'unsent.discardWarning')}
      confirm={{
        label: t('unsent.discard'),
        icon: 'trash',
        variant: 'danger',
        onPress() {
          onClose();
          return trySave(item.discard());
        },
      }}
      cancelLabel={t('unsent.keep')}
      onClose={onClose}
    />
  );
}

export function UnsentScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useUnsentItems();
  const { unreadable } = useUnsentCounts();
  const { refreshing, refresh } = useRefresh();
  const [discarding, setDiscarding] = useState<UnsentItem | null>(null);
  const hasWaiting = items.some(({ state }) => state !== 'failed');

  return (
    <Screen
      title={t('unsent.title')}
      scroll={false}
      footer={
        hasWaiting && (
          <Button label={t('unsent.sendNow')} icon="cloud-upload" busy={refreshing} onPress={refresh} />
        )
      }
    >
      <List
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <UnsentCard item={item} onDiscard={() => setDiscarding(item)} />}
        ListHeaderComponent={
          <>
            {unreadable > 0 && (
              <View className="pb-3">
                <Notice tone="warn" icon="warning" text={t('unsent.unreadable')} />
              </View>
            )}
            {hasWaiting && (
              <Text variant="caption" color="secondary" className="pb-3">
                {t('unsent.safe')}
              </Text>
            )}
          </>
        }
        ListEmptyComponent={
          unreadable > 0 ? null : (
            <EmptyState icon="cloud-done" title={t('unsent.none')} text={t('unsent.noneAdvice')} />
          )
        }
      />
      {discarding && <DiscardSheet item={discarding} onClose={() => setDiscarding(null)} />}
    </Screen>
  );
}
