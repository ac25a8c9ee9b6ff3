import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Across } from '../../../components/Across';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/ChoicePills';
import type { IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { StatusChip } from '../../../components/ToneChip';
import { useTrySave } from '../../../hooks/use-try-save';
import { wordFailure } from '../../../notifications/failure-words';
import type { WriteKind } from '../../../outbox/types';
import type { UnsentItem } from '../../../outbox/unsent';
import { CorrectionButton } from '../../worker/clock/Correction';
import { ItemSummary } from '../ItemSummary';

const ICONS: Record<WriteKind, IconName> = {
  clock_event: 'time',
  route_points: 'footsteps',
  task_tick: 'checkbox',
  photo: 'image',
  photo_delete: 'trash',
  issue: 'warning',
  issue_status: 'warning',
  message: 'chatbubble',
  thread_read: 'chatbubbles',
  alerts_read: 'notifications',
  preferences: 'settings',
  correction_request: 'create',
  timesheet_submit: 'document-text',
  deletion_request: 'trash-bin',
};

export function UnsentCard({ item, onDiscard }: { item: UnsentItem; onDiscard: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const trySave = useTrySave();
  const { kind, clockType, shiftId, state, failure, count } = item;
  const label = kind === 'route_points' ? t('unsent.positions', { count }) : item.label;

  return (
    <Card flush stripe={failure ? 'bad' : undefined}>
      <ItemSummary
        icon={ICONS[kind]}
        tone={failure ? 'bad' : undefined}
        title={clockType ? t(`unsent.clockTypes.${clockType}`) : t(`unsent.kinds.${kind}`)}
        text={label}
        textLines={3}
        at={item.atMs}
        chip={<StatusChip status={state === 'sending' ? 'uploading' : state} />}
      />
      {failure && (
        <View className="gap-3 px-3 pb-3">
          <Text variant="caption" weight="medium" color="badInk">
            {wordFailure(i18n, failure)}
          </Text>
          {clockType !== null && shiftId !== null && <CorrectionButton shiftId={shiftId} />}
          <Across>
            <Pill icon="refresh" label={t('unsent.retry')} onPress={() => trySave(item.retry())} />
            <Pill icon="trash" label={t('unsent.discard')} onPress={onDiscard} />
          </Across>
        </View>
      )}
    </Card>
  );
}
