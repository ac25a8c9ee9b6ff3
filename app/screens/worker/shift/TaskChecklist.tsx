import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '@shiftlark/core/rota/types';
import { useTickTask } from '../../../api/shifts';
import { Row, RowGroup } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useTrySave } from '../../../hooks/use-try-save';

export function TaskChecklist({ tasks }: { tasks: Task[] }): ReactElement | null {
  const { t } = useTranslation();
  const tick = useTickTask();
  const trySave = useTrySave();
  const total = tasks.length;
  if (total === 0) return null;
  const done = tasks.filter((task) => task.doneAt).length;
  return (
    <Section title={t('shifts.tasks')} detail={t('shifts.tasksDone', { done, total })}>
      <View className="mb-1 h-1.5 flex-row rounded-full bg-idle-tint">
        <View className="rounded-full bg-brand-text" style={{ width: `${(100 * done) / total}%` }} />
      </View>
      <RowGroup>
        {tasks.map((task) => (
          <Row
            key={task.id}
            title={task.title}
            control={{ role: 'checkbox', checked: task.doneAt !== null }}
            onPress={() => trySave(tick(task, task.doneAt === null))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
