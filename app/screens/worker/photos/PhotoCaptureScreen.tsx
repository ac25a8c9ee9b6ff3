import { yupResolver } from '@hookform/resolvers/yup';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@shiftlark/core/limits';
import { captionSchema } from '@shiftlark/core/team/schemas';
import { WORK_PHOTO_KINDS, type WorkPhotoKind } from '@shiftlark/core/team/types';
import { useQueuePhoto } from '../../../api/photos';
import { Button } from '../../../components/Button';
import { ChoicePills } from '../../../components/ChoicePills';
import { Field } from '../../../components/Field';
import { Screen } from '../../../components/Screen';
import { useCamera } from '../../../hooks/use-camera';
import { useLeaveGuard } from '../../../hooks/use-leave-guard';
import { useTrySave } from '../../../hooks/use-try-save';
import { useAppNavigation, useParams } from '../../../navigation/routes';
import { KindChoice } from './KindChoice';

export function PhotoCaptureScreen(): ReactElement {
  const { t } = useTranslation();
  const { shiftId, ...recovered } = useParams<'PhotoCapture'>();
  const navigation = useAppNavigation();
  const camera = useCamera();
  const queuePhoto = useQueuePhoto();
  const trySave = useTrySave();
  const [kind, setKind] = useState<WorkPhotoKind>(recovered.kind ?? 'before');
  const [shot, setShot] = useState(recovered.shot);
  const form = useForm({
    resolver: yupResolver(captionSchema),
    defaultValues: { caption: recovered.caption ?? '' },
  });
  const { field: caption, fieldState } = useController({ control: form.control, name: 'caption' });
  const guard = useLeaveGuard(shot !== undefined, t('photos.leave', { returnObjects: true }));

  async function take(chosen: WorkPhotoKind): Promise<void> {
    setKind(chosen);
    const params = { shiftId, kind: chosen, caption: caption.value };
    const taken = await camera.take({ screen: 'PhotoCapture', params });
    if (taken) setShot(taken);
  }

  if (!shot) {
    return (
      <Screen title={t('photos.take')}>
        <KindChoice camera={camera} onChoose={take} />
      </Screen>
    );
  }

  const save = form.handleSubmit(async (values) => {
    if (!(await trySave(queuePhoto(shot, { ...values, shiftId, kind })))) return;
    guard.release();
    navigation.goBack();
  });

  return (
    <Screen
      title={t(`photos.names.${kind}`)}
      secondary={
        <Button
          variant="quiet"
          icon="camera-reverse"
          label={t('photos.retake')}
          busy={camera.busy}
          onPress={() => take(kind)}
        />
      }
      footer={
        <Button icon="checkmark" label={t('photos.save')} busy={form.formState.isSubmitting} onPress={save} />
      }
    >
      <View className="min-h-48 grow overflow-hidden rounded-card bg-idle-tint">
        <Image
          source={shot.uri}
          accessibilityLabel={t('photos.preview')}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <ChoicePills
        fill
        label={t('photos.chooseKind')}
        options={WORK_PHOTO_KINDS.map((value) => ({ value, label: t(`photos.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Field
        label={t('photos.caption')}
        value={caption.value}
        onChangeText={caption.onChange}
        limit={LIMITS.caption.max}
        error={fieldState.error && t('common.tooLong', { limit: LIMITS.caption.max })}
      />
      {guard.sheet}
    </Screen>
  );
}
