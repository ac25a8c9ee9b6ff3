import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@shiftlark/core/limits';
import { Field } from '../../../components/Field';
import { useKeptInView } from '../../../components/PageScroll';
import { Phrases } from '../../../components/Phrases';

const QUICK_REASONS = ['forgotIn', 'forgotOut', 'forgotBreak', 'phone'] as const;

interface ReasonFieldProps {
  value: string;
  error?: string;
  onChange: (reason: string) => void;
}

/** An error brings the one-tap reasons into view, and leaves the keyboard down so that it does not cover them. */
export function ReasonField({ value, error, onChange }: ReasonFieldProps): ReactElement {
  const { t } = useTranslation();
  const frame = useKeptInView(false, error);
  return (
    <View ref={frame} className="gap-4">
      <Field
        multiline
        lines={2}
        label={t('timesheet.correction.reason')}
        value={value}
        onChangeText={onChange}
        limit={LIMITS.reason.max}
        error={error}
      />
      {value.trim() === '' && (
        <Phrases
          phrases={QUICK_REASONS.map((key) => t(`timesheet.correction.reasons.${key}`))}
          onChoose={onChange}
        />
      )}
    </View>
  );
}
