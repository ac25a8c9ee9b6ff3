import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shift } from '@shiftlark/core/rota/types';
import type { ShiftView } from '../../../api/shifts';
import { Button, type Action } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useAppNavigation } from '../../../navigation/routes';

function useAskCorrection(shiftId: string): Action {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: t('clock.askCorrection'),
    icon: 'create',
    onPress: () => navigation.navigate('AskCorrection', { shiftId }),
  };
}

export function CorrectionButton({ shiftId }: { shiftId: string }): ReactElement {
  return <Button variant="secondary" {...useAskCorrection(shiftId)} />;
}

export function CorrectionNotice({ shiftId, text }: { shiftId: string; text: string }): ReactElement {
  return <Notice tone="warn" icon="warning" text={text} action={useAskCorrection(shiftId)} />;
}

export function SwitchNotice({ leftShift }: { leftShift: Shift | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!leftShift) return null;
  const text = t('clock.result.switched', { site: leftShift.site.name });
  return <CorrectionNotice shiftId={leftShift.id} text={text} />;
}

/** Whatever makes a shift's hours differ from what the worker may expect. */
export function HoursNotices({ shift: { id, stints, clockEvents } }: { shift: ShiftView }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {stints.some(({ openBreak }) => openBreak) && (
        <CorrectionNotice shiftId={id} text={t('clock.summary.openBreak')} />
      )}
      {stints.some(({ endedBy }) => endedBy === 'automatic') && (
        <CorrectionNotice shiftId={id} text={t('clock.summary.automatic')} />
      )}
      {clockEvents.some(({ claim, voided }) => claim && !voided) && (
        <Notice tone="info" icon="hourglass" text={t('clock.summary.claim')} />
      )}
    </>
  );
}
