import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { recoverCapture, type CameraOrigin, type Shot } from '../photos/capture';
import { useSession } from '../store/hooks';

/** Takes the worker back to where they were if Android destroyed the app while the camera was open. */
export function useRecoveredCapture(): void {
  const session = useSession();
  const navigation = useAppNavigation();
  const reopen = useEffectEvent(({ screen, params }: CameraOrigin, shot?: Shot) =>
    navigation.dispatch(CommonActions.navigate(screen, { ...params, shot })),
  );
  useEffect(() => {
    recoverCapture(session).then(
      (found) => found && reopen(found.origin, found.shot),
      session.device.reportCrash,
    );
  }, [session]);
}
