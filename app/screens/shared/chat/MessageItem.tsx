import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorToken } from '@shiftlark/core/theme/palette';
import { STATUS_LOOKS } from '@shiftlark/core/theme/statuses';
import { CARD_SHADOW } from '@shiftlark/core/theme/tokens';
import type { Delivery, MessageView } from '../../../api/chat-overlay';
import { FailureNotice } from '../../../components/FailureNotice';
import { Icon, type IconName } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/use-formats';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { PhotoTile } from '../photos/PhotoTile';
import { IssueCard } from './IssueCard';

const DELIVERY_ICONS: Record<Delivery, IconName> = {
  queued: 'time',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
};

interface MessageProps {
  message: MessageView;
  /** In a team thread, where a bubble's side does not say whose it is. */
  namesSender: boolean;
}

function Stamp({ message, ink }: { message: MessageView; ink: ColorToken }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const formats = useFormats();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1">
      <Text variant="caption" color={ink} tabular>
        {formats.time(message.sentAt)}
      </Text>
      {message.senderId === userId && (
        <>
          <Icon inline name={DELIVERY_ICONS[message.delivery]} size={16} color={ink} />
          <Text variant="caption" color={ink}>
            {t(`chat.delivery.${message.delivery}`)}
          </Text>
        </>
      )}
    </View>
  );
}

function Bubble({ message, namesSender }: MessageProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = message.senderId === useSession().userId;
  const faint = isOwn ? 'onBrand' : 'muted';
  const side = isOwn
    ? 'self-end rounded-br border-brand-edge bg-brand-fill'
    : 'self-start rounded-bl border-card bg-card';

  return (
    <View
      className={`max-w-[80%] gap-1 rounded-sheet border px-3 py-2 ${side}`}
      style={{ boxShadow: CARD_SHADOW }}
    >
      {namesSender && !isOwn && (
        <Text variant="caption" weight="bold" color="brandText">
          {message.senderName}
        </Text>
      )}
      {message.photo && (
        <View className="w-48 pt-1">
          <PhotoTile photo={message.photo} quiet />
        </View>
      )}
      {message.photoId !== null && !message.photo && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="image" size={18} color={faint} />
          <Text variant="caption" color={faint} className="shrink">
            {t('chat.photoAwaited')}
          </Text>
        </View>
      )}
      {message.text !== '' && (
        <Text selectable color={isOwn ? 'onBrand' : 'text'}>
          {message.text}
        </Text>
      )}
      <Stamp message={message} ink={faint} />
    </View>
  );
}

export function MessageItem({ message, namesSender }: MessageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { issue, issueStep, failure } = message;

  if (issue && issueStep) {
    const note = t(`issues.stepNotes.${issueStep}`, { name: message.senderName, site: issue.siteName });
    return <Notice {...STATUS_LOOKS[issueStep]} text={note} />;
  }
  return (
    <View className="gap-1">
      {issue ? (
        <IssueCard issue={issue}>
          <Stamp message={message} ink="muted" />
        </IssueCard>
      ) : (
        <Bubble message={message} namesSender={namesSender} />
      )}
      {failure && (
        <FailureNotice
          failure={failure}
          action={{ label: t('chat.resolveFailure'), onPress: () => navigation.navigate('Unsent') }}
        />
      )}
    </View>
  );
}
