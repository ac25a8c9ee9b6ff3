import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TeamMemberStatus } from '@shiftlark/core/team/types';
import { Text } from '../../components/Text';
import { StatusChip } from '../../components/ToneChip';
import { useFormats } from '../../hooks/use-formats';

function useWhereabouts({ site, since, due }: TeamMemberStatus): string[] {
  const { t } = useTranslation();
  const { when } = useFormats();
  const lines = [
    ...(site && since ? [t('team.workingSince', { site: site.name, time: when(since) })] : []),
    ...(due ? [t('team.dueAt', { site: due.siteName, time: when(due.start) })] : []),
  ];
  return lines.length > 0 ? lines : [t('team.nothingDue')];
}

/** Where someone is or should be, their clock status, and whatever needs attention. */
export function MemberStanding({ member }: { member: TeamMemberStatus }): ReactElement {
  const { t } = useTranslation();
  const atWork = member.onBreak ? 'on_break' : 'clocked_in';
  return (
    <View className="gap-2">
      <Text variant="caption" color="secondary">
        {useWhereabouts(member).join('\n')}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        <StatusChip status={member.clockedIn ? atWork : 'not_clocked_in'} />
        {member.concerns.map((concern) => (
          <StatusChip
            key={concern}
            status={concern === 'missed' ? 'missed' : 'flagged'}
            label={t(`team.concerns.${concern}`)}
          />
        ))}
      </View>
    </View>
  );
}
