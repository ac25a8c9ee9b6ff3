import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '@shiftlark/core/rota/types';
import type { ReviewedShift } from '@shiftlark/core/team/types';
import { useMemberShifts } from '../../api/team';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { StatusChip } from '../../components/ToneChip';
import { useFormats } from '../../hooks/use-formats';
import { useParams } from '../../navigation/routes';
import { BeforeAndAfter } from '../shared/photos/BeforeAndAfter';

function Checklist({ tasks }: { tasks: Task[] }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View className="gap-1.5">
      <Text variant="caption" weight="semibold" color="label">
        {t('team.tasksDone', { done: tasks.filter(({ doneAt }) => doneAt).length, total: tasks.length })}
      </Text>
      {tasks.map(({ id, title, doneAt }) => (
        <View
          key={id}
          accessible
          role="group"
          aria-label={t(doneAt ? 'team.taskDone' : 'team.taskNotDone', { title })}
          className="flex-row items-center gap-2"
        >
          <Icon
            name={doneAt ? 'checkmark-circle' : 'ellipse'}
            size={20}
            color={doneAt ? 'goodInk' : 'outline'}
          />
          <Text variant="caption" className="flex-1">
            {title}
          </Text>
          {doneAt !== null && (
            <Text variant="caption" color="muted" tabular>
              {formats.time(doneAt)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

function ShiftReview({ shift }: { shift: ReviewedShift }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const photos = shift.photos.filter(({ kind }) => kind !== 'issue');
  return (
    <Card>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="title">
            {formats.day(formats.dateOf(shift.start))}
          </Text>
          <StatusChip status={shift.status} />
        </View>
        <Text weight="medium">{shift.site.name}</Text>
        <Text variant="caption" color="secondary" tabular>
          {formats.timeRange(shift.start, shift.end)}
        </Text>
      </View>
      {shift.tasks.length > 0 && <Checklist tasks={shift.tasks} />}
      {photos.length > 0 ? (
        <BeforeAndAfter photos={photos} quiet />
      ) : (
        <Text variant="caption" color="secondary">
          {t('team.noPhotos')}
        </Text>
      )}
    </Card>
  );
}

export function MemberShiftsScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId, displayName } = useParams<'MemberShifts'>();
  const shifts = useMemberShifts(userId);
  return (
    <Screen title={displayName} scroll={false}>
      <QueryList
        query={shifts}
        empty={<EmptyState icon="calendar" title={t('team.noShifts')} text={t('team.noShiftsAdvice')} />}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ShiftReview shift={item} />}
      />
    </Screen>
  );
}
