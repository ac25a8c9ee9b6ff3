import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import type { Shift } from '@shiftlark/core/rota/types';
import { Card } from '../../../components/Card';
import { ClockDiscButton } from '../../../components/ClockDisc';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { CLOCK_ICONS } from './clock-icons';
import { DiscStep } from './DiscStep';

function UntickedTasks({ shift }: { shift: Shift }): ReactElement | null {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const unticked = shift.tasks.filter((task) => !task.doneAt);
  if (unticked.length === 0) return null;
  return (
    <Card flush stripe="warn" className="gap-1 p-3">
      <Text variant={largeText ? 'caption' : 'body'} weight="semibold">
        {t('clock.tasksLeft', { count: unticked.length })}
      </Text>
      {!largeText && (
        <Text variant="caption" color="secondary" numberOfLines={4}>
          {unticked.map(({ title }) => `• ${title}`).join('\n')}
        </Text>
      )}
    </Card>
  );
}

interface ConfirmStepProps {
  shift: Shift;
  type: ClockEventType;
  onConfirm: () => void;
}

export function ConfirmStep({ shift, type, onConfirm }: ConfirmStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DiscStep siteName={shift.site.name} type={type}>
      {type === 'out' && <UntickedTasks shift={shift} />}
      <ClockDiscButton
        tone={type === 'out' ? 'bad' : 'good'}
        icon={CLOCK_ICONS[type]}
        label={t(`clock.action.${type}`)}
        onPress={onConfirm}
      />
    </DiscStep>
  );
}
