import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TeamMemberStatus } from '@shiftlark/core/team/types';
import { directTo } from '../../api/messages';
import { useMemberShifts } from '../../api/team';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/use-formats';
import { useAppNavigation } from '../../navigation/routes';
import { useSession } from '../../store/hooks';
import { BeforeAndAfter, latestPair } from '../shared/photos/BeforeAndAfter';
import { MemberStanding } from './MemberStanding';

/** From the shift that they are working or, until that has any, from an earlier one. */
function LatestPhotos({ userId }: { userId: string }): ReactElement | null {
  const { day, dateOf } = useFormats();
  const shift = useMemberShifts(userId).data?.find(
    ({ status, photos }) =>
      (status === 'in_progress' || status === 'completed') && latestPair(photos).length > 0,
  );
  if (!shift) return null;
  return (
    <View className="gap-1 border-t border-divider py-2">
      <Text weight="semibold">{`${day(dateOf(shift.start))} · ${shift.site.name}`}</Text>
      <BeforeAndAfter photos={latestPair(shift.photos)} quiet />
    </View>
  );
}

export function MemberSheet({
  member,
  onClose,
}: {
  member: TeamMemberStatus;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const { userId, displayName } = member;

  // A sheet would stay on top of whichever screen is opened from it.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Sheet open title={displayName} onClose={onClose}>
      <MemberStanding member={member} />
      <LatestPhotos userId={userId} />
      <Button
        variant="secondary"
        icon="images"
        label={t('team.review')}
        onPress={() => navigation.navigate('MemberShifts', { userId, displayName })}
      />
      <Button
        icon="chatbubble"
        label={t('team.message')}
        onPress={() => navigation.navigate('Thread', directTo(session.userId, { id: userId, displayName }))}
      />
    </Sheet>
  );
}
