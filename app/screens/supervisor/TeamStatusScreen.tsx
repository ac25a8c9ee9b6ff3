import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TeamMemberStatus } from '@shiftlark/core/team/types';
import { useTeamStatus } from '../../api/team';
import { Across } from '../../components/Across';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Chevron } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useFormats } from '../../hooks/use-formats';
import { useConnection } from '../../store/hooks';
import { useTheme } from '../../theme/theme';
import { MemberSheet } from './MemberSheet';
import { MemberStanding } from './MemberStanding';

function Totals({
  members,
  updatedAtMs,
}: {
  members: TeamMemberStatus[];
  updatedAtMs: number;
}): ReactElement {
  const { t } = useTranslation();
  const { online } = useConnection();
  const formats = useFormats();
  const working = members.filter(({ clockedIn }) => clockedIn).length;
  return (
    <View className="gap-3 pb-4">
      <Across>
        <Tile icon="play-circle" tone="good" figure={String(working)} label={t('status.clocked_in')} />
        <Tile
          icon="stop-circle"
          tone="idle"
          figure={String(members.length - working)}
          label={t('status.not_clocked_in')}
        />
      </Across>
      {!online && (
        <Notice tone="warn" icon="time" text={t('team.lastUpdate', { when: formats.when(updatedAtMs) })} />
      )}
    </View>
  );
}

function MemberRow({ member, onPress }: { member: TeamMemberStatus; onPress: () => void }): ReactElement {
  const { largeText } = useTheme();
  return (
    <Card stripe={member.concerns.length > 0 ? 'warn' : undefined} onPress={onPress} className="flex-row">
      {!largeText && <Avatar name={member.displayName} />}
      <View className="flex-1">
        <View className="flex-row gap-2">
          <Text weight="semibold" className="flex-1">
            {member.displayName}
          </Text>
          {!largeText && <Chevron />}
        </View>
        <MemberStanding member={member} />
      </View>
    </Card>
  );
}

export function TeamStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useTeamStatus();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = status.data?.find(({ userId }) => userId === chosenId);

  return (
    <Screen title={t('team.title')} scroll={false}>
      <QueryList
        reorders
        query={status}
        empty={<EmptyState icon="people" title={t('team.empty')} text={t('team.emptyAdvice')} />}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <MemberRow member={item} onPress={() => setChosenId(item.userId)} />}
        ListHeaderComponent={
          status.data?.length ? <Totals members={status.data} updatedAtMs={status.dataUpdatedAt} /> : null
        }
      />
      {chosen && <MemberSheet member={chosen} onClose={() => setChosenId(null)} />}
    </Screen>
  );
}
