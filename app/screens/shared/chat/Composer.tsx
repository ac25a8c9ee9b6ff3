import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { countCharacters } from '@shiftlark/core/fields';
import { LIMITS } from '@shiftlark/core/limits';
import { useSendMessage, type Destination } from '../../../api/messages';
import { IconButton } from '../../../components/Button';
import { Pill } from '../../../components/ChoicePills';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useCamera } from '../../../hooks/use-camera';
import { useKeyboardOpen } from '../../../hooks/use-keyboard';
import { useLeaveGuard } from '../../../hooks/use-leave-guard';
import { useTrySave } from '../../../hooks/use-try-save';
import type { Shot } from '../../../photos/capture';
import { useTheme } from '../../../theme/theme';
import { AttachedShot } from '../photos/AttachedShot';
import { CameraNotice } from '../photos/CameraNotice';
import { useDraft } from './use-draft';

const QUICK_REPLIES = ['ok', 'onMyWay', 'runningLate'] as const;
const COUNTER_FROM = LIMITS.message.max * 0.9;

interface ComposerProps {
  destination: Destination;
  recoveredShot?: Shot;
}

export function Composer({ destination, recoveredShot }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const keyboardOpen = useKeyboardOpen();
  const camera = useCamera();
  const sendMessage = useSendMessage(destination);
  const trySave = useTrySave();
  const [draft, setDraft] = useDraft(destination.threadId);
  const [shot, setShot] = useState(recoveredShot);
  const guard = useLeaveGuard(shot !== undefined, t('photos.leave', { returnObjects: true }));

  const length = countCharacters(draft.trim());
  const isEmpty = length === 0 && !shot;
  const isTooLong = length > LIMITS.message.max;
  const canSend = !isEmpty && !isTooLong;
  const hasRoomForShot = !(keyboardOpen && largeText);

  // The box is emptied first, so that a second tap sends nothing and the next message can be typed at once.
  async function send(): Promise<void> {
    setDraft('');
    setShot(undefined);
    if (await trySave(sendMessage(draft.trim(), shot))) return;
    setDraft(draft);
    setShot(shot);
  }

  async function attach(): Promise<void> {
    Keyboard.dismiss();
    const taken = await camera.take({ screen: 'Thread', params: destination });
    if (taken) setShot(taken);
  }

  return (
    <>
      {camera.refused && !keyboardOpen && <CameraNotice />}
      {shot && hasRoomForShot && <AttachedShot shot={shot} onRemove={() => setShot(undefined)} />}
      {isEmpty && !keyboardOpen && !largeText && (
        <View className="flex-row flex-wrap gap-2">
          {QUICK_REPLIES.map((reply) => {
            const text = t(`chat.quickReplies.${reply}`);
            return (
              <View key={reply} className="grow">
                <Pill label={text} onPress={() => trySave(sendMessage(text))} />
              </View>
            );
          })}
        </View>
      )}
      <View className="flex-row items-end gap-2 py-1">
        <IconButton icon="camera" label={t('chat.attachPhoto')} disabled={camera.busy} onPress={attach} />
        <View className="-my-1 flex-1">
          <Field
            hideLabel
            multiline
            lines={1}
            numberOfLines={draft ? undefined : 1}
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={draft}
            onChangeText={setDraft}
            limit={length >= COUNTER_FROM ? LIMITS.message.max : undefined}
            error={isTooLong ? t('common.tooLong', { limit: LIMITS.message.max }) : undefined}
          />
        </View>
        <Touchable
          label={t('chat.send')}
          disabled={!canSend}
          onPress={send}
          className={`items-center justify-center rounded-full border-2 ${canSend ? 'border-brand-edge bg-brand-fill' : 'border-idle-tint bg-idle-tint'}`}
        >
          <Icon name="send" size={22} solid color={canSend ? 'onBrand' : 'idleInk'} />
        </Touchable>
      </View>
      {guard.sheet}
    </>
  );
}
