import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import type { Doubt } from '@shiftlark/core/attendance/verification';
import { text } from '@shiftlark/core/fields';
import { LIMITS } from '@shiftlark/core/limits';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { Button } from '../../../components/Button';
import { ChoicePills } from '../../../components/ChoicePills';
import { Field } from '../../../components/Field';
import { IconCircle } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useFormats } from '../../../hooks/use-formats';
import { useLeaveGuard } from '../../../hooks/use-leave-guard';
import { useNow } from '../../../hooks/use-now';
import { useTheme } from '../../../theme/theme';
import { CLOCK_ICONS } from './clock-icons';

const overrideSchema = object({ reason: text(LIMITS.reason) });

const REASON_ICONS = {
  indoors: 'cellular',
  entrance: 'enter',
  supplies: 'cart',
  sent: 'swap-horizontal',
  left: 'walk',
  breakAway: 'cafe',
} as const;

const LIKELY_REASONS: Record<ClockEventType, (keyof typeof REASON_ICONS)[]> = {
  in: ['indoors', 'entrance', 'supplies', 'sent'],
  out: ['indoors', 'left', 'supplies', 'sent'],
  break_start: ['indoors', 'breakAway'],
  break_end: ['indoors', 'breakAway'],
};

type OverrideForm = UseFormReturn<{ reason: string }>;

export function useOverrideForm(): OverrideForm {
  return useForm({ resolver: yupResolver(overrideSchema), mode: 'onChange', defaultValues: { reason: '' } });
}

interface OverrideStepProps {
  type: ClockEventType;
  siteName: string;
  /** The time that will be recorded. */
  atMs: number;
  doubt: Doubt;
  distanceM: number | null;
  form: OverrideForm;
  onCheckAgain: () => void;
  onSubmit: (reason: string) => Promise<void>;
}

export function OverrideStep(props: OverrideStepProps): ReactElement {
  const { type, siteName, atMs, doubt, distanceM, form, onCheckAgain, onSubmit } = props;
  const { t } = useTranslation();
  const { distance, when } = useFormats();
  const isLongAfterTap = useNow() - atMs > MINUTE_MS;
  const { largeText } = useTheme();
  const { field, fieldState, formState } = useController({ control: form.control, name: 'reason' });
  const question = t(`clock.override.question.${type}`);
  const tooLong = fieldState.error?.type === 'max';
  const guard = useLeaveGuard(field.value.trim() !== '', t('clock.override.leave', { returnObjects: true }));
  useAnnouncement(question);

  return (
    <Screen
      title={t(`clock.action.${type}`)}
      footer={
        <Button
          label={t(`clock.override.action.${type}`)}
          icon={CLOCK_ICONS[type]}
          variant={type === 'out' ? 'clockOut' : 'clockIn'}
          disabled={!overrideSchema.isValidSync({ reason: field.value })}
          busy={formState.isSubmitting}
          onPress={form.handleSubmit(({ reason }) => onSubmit(reason))}
        />
      }
    >
      <View className="flex-row items-center gap-3">
        {!largeText && <IconCircle name="warning" tone="warn" size={48} />}
        <Text role="heading" variant="header" className="flex-1">
          {question}
        </Text>
      </View>
      {isLongAfterTap && (
        <Notice tone="info" icon="time" text={t('clock.override.tappedAt', { when: when(atMs) })} />
      )}
      <Notice
        tone="warn"
        icon="locate"
        text={t(`clock.override.cause.${doubt}`, { distance: distance(distanceM ?? 0), site: siteName })}
        action={{ label: t('clock.override.checkAgain'), onPress: onCheckAgain }}
      />
      <ChoicePills
        fill
        label={t('clock.override.quickReasons')}
        options={LIKELY_REASONS[type].map((name) => {
          const label = t(`clock.override.reasons.${name}`);
          return { value: label, label, icon: REASON_ICONS[name] };
        })}
        value={field.value}
        onChange={field.onChange}
      />
      <Field
        label={t('clock.override.reason')}
        value={field.value}
        onChangeText={field.onChange}
        hint={t('clock.override.tooShort', LIMITS.reason)}
        error={tooLong ? t('clock.override.tooLong', LIMITS.reason) : undefined}
        enterKeyHint="done"
      />
      {guard.sheet}
    </Screen>
  );
}
