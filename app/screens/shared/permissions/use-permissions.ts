import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Device, LocationAccess, Permission } from '../../../device';
import { useSession } from '../../../store/hooks';

export const PERMISSION_NAMES = ['location', 'background', 'camera', 'notifications'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export type Permissions = Record<PermissionName, Permission> & Pick<LocationAccess, 'servicesOn' | 'precise'>;

async function readPermissions(device: Device): Promise<Permissions> {
  const [{ whileUsing, ...access }, camera, notifications] = await Promise.all([
    device.location.access(),
    device.camera.permission(),
    device.notifications.permission(),
  ]);
  return { ...access, location: whileUsing, camera, notifications };
}

const PROMPTS: Record<PermissionName, (device: Device) => Promise<void>> = {
  location: (device) => device.location.askWhileUsing(),
  background: (device) => device.location.askBackground(),
  camera: (device) => device.camera.ask(),
  notifications: (device) => device.notifications.ask(),
};

interface PermissionControls {
  /** Null until the phone has answered. */
  permissions: Permissions | null;
  /** Shows the system's prompt. */
  ask: (name: PermissionName) => Promise<void>;
}

/**
 * Read again whenever the worker comes back, from another screen or from Settings, and when a stopped route restarts:
 * Android's quick settings turn location on without leaving the app.
 */
export function usePermissions(): PermissionControls {
  const { device, tracker } = useSession();
  const [permissions, setPermissions] = useState<Permissions | null>(null);
  const read = useCallback(() => readPermissions(device).then(setPermissions, device.reportCrash), [device]);

  useFocusEffect(
    useCallback(() => {
      void read();
      const stops = [
        device.lifecycle.onScreenChange(() => void read()),
        tracker.health.subscribe(({ route }, before) => {
          if (before.route === 'not_recording' && route !== before.route) void read();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    }, [device, tracker, read]),
  );

  return {
    permissions,
    async ask(name) {
      await PROMPTS[name](device).catch(device.reportCrash);
      await read();
      void tracker.reconcile();
    },
  };
}
