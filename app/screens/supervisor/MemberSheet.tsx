import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamMemberStatus } from '@shiftlark/core/team/types';
import { directTo } from '../../api/messages';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../navigation/routes';
import { useSession } from '../../store/hooks';
import { MemberStanding } from './MemberStanding';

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

  function review(): void {
    onClose();
    navigation.navigate('MemberShifts', { userId, displayName });
  }

  function message(): void {
    onClose();
    navigation.navigate('Thread', directTo(session.userId, { id: userId, displayName }));
  }

  return (
    <Sheet open title={displayName} onClose={onClose}>
      <MemberStanding member={member} />
      <Button variant="secondary" icon="images" label={t('team.review')} onPress={review} />
      <Button icon="chatbubble" label={t('team.message')} onPress={message} />
    </Sheet>
  );
}
