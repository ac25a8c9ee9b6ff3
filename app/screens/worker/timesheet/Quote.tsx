import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';

/** A reason, in the words of whoever gave it. */
export function Quote({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="label" className="italic">
      {t('timesheet.history.quote', { text })}
    </Text>
  );
}
