import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '@shiftlark/core/rota/types';
import { useTickTask } from '../../../api/shifts';
import { ProgressBar } from '../../../components/ProgressBar';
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
      <ProgressBar share={done / total} />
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
