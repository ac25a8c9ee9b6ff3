import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast';

/** Waits for a write and says whether the phone saved it. If it did not, the worker is told. */
export function useTrySave(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch {
        showToast({ tone: 'bad', title: t('common.notSaved'), body: t('common.notSavedAdvice') });
        return false;
      }
    },
    [t],
  );
}
