import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toMinutes, type Stint } from '@shiftlark/core/attendance/worked-time';
import { sumOf } from '@shiftlark/core/lists';
import { formatMinutes } from '@shiftlark/core/time/format';
import { Fact } from '../../../components/Fact';
import { useFormats } from '../../../hooks/use-formats';
import { CLOCK_ICONS } from './clock-icons';

export function StintFacts({ stints }: { stints: Stint[] }): ReactElement {
  const { t } = useTranslation();
  const { time } = useFormats();
  const breakMs = sumOf(stints, (stint) => stint.breakMs);
  return (
    <>
      {stints.map(({ clockInId, startMs, endMs }) => (
        <Fragment key={clockInId}>
          <Fact icon={CLOCK_ICONS.in} label={t('clock.summary.in')} value={time(startMs)} />
          <Fact icon={CLOCK_ICONS.out} label={t('clock.summary.out')} value={time(endMs)} />
        </Fragment>
      ))}
      <Fact
        icon={CLOCK_ICONS.break_start}
        label={t('clock.summary.breaks')}
        value={formatMinutes(toMinutes(breakMs))}
      />
    </>
  );
}
