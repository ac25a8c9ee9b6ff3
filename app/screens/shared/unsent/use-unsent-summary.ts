import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '@shiftlark/core/theme/statuses';
import type { Tone } from '@shiftlark/core/theme/tokens';
import { useUnsentCounts } from '../../../api/unsent';
import type { IconName } from '../../../components/Icon';

/** The outbox in one line, with failures before whatever is only waiting. Null when it is empty. */
export function useUnsentSummary(): { tone: Tone; icon: IconName; text: string } | null {
  const { t } = useTranslation();
  const counts = useUnsentCounts();
  const worst = counts.failed > 0 ? 'failed' : 'queued';
  const count = counts[worst];
  return count > 0 ? { ...STATUS_LOOKS[worst], text: t(`unsent.${worst}`, { count }) } : null;
}
