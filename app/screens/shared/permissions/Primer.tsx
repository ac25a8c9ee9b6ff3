import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { Points } from '../../../components/Points';
import type { PermissionName } from './use-permissions';

const LINES = ['what', 'who', 'when'] as const;

export const PERMISSION_ICONS: Record<PermissionName, Record<'main' | (typeof LINES)[number], IconName>> = {
  location: { main: 'location', what: 'map', who: 'eye', when: 'stop-circle' },
  background: { main: 'footsteps', what: 'phone-portrait', who: 'eye', when: 'stop-circle' },
  camera: { main: 'camera', what: 'images', who: 'eye', when: 'hand-left' },
  notifications: { main: 'notifications', what: 'calendar', who: 'time', when: 'toggle' },
};

/** The three lines that come before a system prompt. */
export function Primer({ name }: { name: PermissionName }): ReactElement {
  const { t } = useTranslation();
  return (
    <Points
      points={LINES.map((line) => ({
        icon: PERMISSION_ICONS[name][line],
        text: t(`permissions.${name}.${line}`),
      }))}
    />
  );
}
