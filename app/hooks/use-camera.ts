import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast';
import type { Permission } from '../device';
import { captureShot, type CameraOrigin, type Shot } from '../photos/capture';
import { useSession } from '../store/hooks';
import { ignore } from '../sync/flow';

export interface CameraControl {
  /** Only Settings can allow the camera now. */
  denied: boolean;
  /** The worker has just tried the camera without allowing it. */
  refused: boolean;
  busy: boolean;
  /** Null when there is no photo. The worker has then backed out, or been told why. */
  take: (origin: CameraOrigin) => Promise<Shot | null>;
}

export function useCamera(): CameraControl {
  const { t } = useTranslation();
  const session = useSession();
  const { camera, lifecycle } = session.device;
  const [permission, setPermission] = useState<Permission>('askable');
  const [asked, setAsked] = useState(false);
  const [busy, setBusy] = useState(false);

  useEffect(() => {
    const check = (): void => void camera.permission().then(setPermission, ignore);
    check();
    return lifecycle.onScreenChange(check);
  }, [camera, lifecycle]);

  async function take(origin: CameraOrigin): Promise<Shot | null> {
    if (busy) return null;
    setBusy(true);
    try {
      if ((await camera.permission()) === 'askable') await camera.ask();
      const answer = await camera.permission();
      setPermission(answer);
      setAsked(true);
      return answer === 'granted' ? await captureShot(session, origin) : null;
    } catch {
      showToast({ tone: 'bad', title: t('photos.cameraFailed'), body: t('photos.cameraFailedAdvice') });
      return null;
    } finally {
      setBusy(false);
    }
  }

  return { denied: permission === 'denied', refused: asked && permission !== 'granted', busy, take };
}
