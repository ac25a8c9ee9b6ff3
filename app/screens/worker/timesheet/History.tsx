import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Decision } from '@shiftlark/core/attendance/exception-types';
import { formatMinutes } from '@shiftlark/core/time/format';
import { byTime } from '@shiftlark/core/time/order';
import type { Instant } from '@shiftlark/core/time/types';
import type { RequestView, ShiftHours } from '../../../api/timesheet-overlay';
import { FailureNotice } from '../../../components/FailureNotice';
import { Text } from '../../../components/Text';
import { StatusChip } from '../../../components/ToneChip';
import { useFormats } from '../../../hooks/use-formats';
import { useAppNavigation } from '../../../navigation/routes';
import { Quote } from './Quote';
import { Change, TimeChanges } from './TimeChanges';

const PANEL = 'gap-1.5 rounded-field bg-page p-3';

function Heading({ title, at }: { title: string; at: Instant }): ReactElement {
  return (
    <View accessible className="max-w-full">
      <Text variant="caption" weight="bold">
        {title}
      </Text>
      <Text variant="caption" color="secondary">
        {useFormats().when(at)}
      </Text>
    </View>
  );
}

function Ruling({ decision, shift }: { decision: Decision; shift: ShiftHours }): ReactElement {
  const { t } = useTranslation();
  const { kind, verdict, byName, minutesBefore, minutesAfter } = decision;
  return (
    <>
      <Heading
        title={t(`timesheet.history.${kind === 'correction' ? 'corrected' : verdict}`, { name: byName })}
        at={decision.at}
      />
      {kind !== 'correction' && kind !== 'request' && (
        <Text variant="caption" color="label" weight="medium">
          {t(`timesheet.history.about.${kind}`)}
        </Text>
      )}
      {kind !== 'request' && <TimeChanges shift={shift} voided={decision.voided} added={decision.added} />}
      {minutesBefore !== minutesAfter && (
        <Change
          what={t('timesheet.history.hours')}
          before={formatMinutes(minutesBefore)}
          after={formatMinutes(minutesAfter)}
        />
      )}
      <Quote text={decision.reason} />
    </>
  );
}

function Request({ request, shift }: { request: RequestView; shift: ShiftHours }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { failure, decision } = request;
  return (
    <>
      <View className="flex-row flex-wrap items-start justify-between gap-x-2 gap-y-1">
        <Heading title={t('timesheet.history.request')} at={request.createdAt} />
        <StatusChip status={request.status === 'accepted' ? 'approved' : request.status} />
      </View>
      <TimeChanges
        shift={shift}
        voided={shift.events.filter(({ id }) => request.voids.includes(id))}
        added={request.events}
      />
      <Quote text={request.reason} />
      {failure && (
        <FailureNotice
          failure={failure}
          action={{ label: t('unsent.review'), onPress: () => navigation.navigate('Unsent') }}
        />
      )}
      {decision && (
        <View className="mt-1 gap-1.5 border-t border-outline/30 pt-2.5">
          <Ruling decision={decision} shift={shift} />
        </View>
      )}
    </>
  );
}

/** What was asked and decided about a shift, oldest first: old, new, who and why. */
export function History({ shift }: { shift: ShiftHours }): ReactElement[] {
  const entries = [
    ...shift.corrections.map((decision) => ({
      id: decision.id,
      at: decision.at,
      body: <Ruling decision={decision} shift={shift} />,
    })),
    ...shift.requests.map((request) => ({
      id: request.id,
      at: request.createdAt,
      body: <Request request={request} shift={shift} />,
    })),
  ];
  return entries.sort(byTime).map(({ id, body }) => (
    <View key={id} className={PANEL}>
      {body}
    </View>
  ));
}
