import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

export function NoShifts(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="calendar" title={t('shifts.none')} text={t('shifts.noneAdvice')} />;
}
