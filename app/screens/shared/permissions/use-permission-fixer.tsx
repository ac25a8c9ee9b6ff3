import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useRuntime } from '../../../store/hooks';
import { Primer } from './Primer';
import { usePermissions, type PermissionName, type Permissions } from './use-permissions';

interface PermissionFixer {
  permissions: Permissions | null;
  /** The shortest way to a grant: the primer and the prompt while the system still asks, and Settings after that. */
  fix: (name: PermissionName) => void;
  /** `fix` with the words for it, for a notice. */
  fixAction: (name: PermissionName) => Action;
  /** To be rendered anywhere in the screen. */
  primerSheet: ReactNode;
}

export function usePermissionFixer(): PermissionFixer {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const { permissions, ask } = usePermissions();
  const [primed, setPrimed] = useState<PermissionName | null>(null);

  function fix(wanted: PermissionName): void {
    // The system offers background location only on top of the ordinary kind.
    const name = wanted === 'background' && permissions?.location !== 'granted' ? 'location' : wanted;
    if (name === 'location' && !permissions?.servicesOn) void system.openLocationSettings();
    else if (permissions?.[name] === 'askable') setPrimed(name);
    else void system.openSettings();
  }

  const fixAction = (name: PermissionName): Action => ({
    label: permissions?.[name] === 'askable' ? t('permissions.turnOn') : t('common.openSettings'),
    onPress: () => fix(name),
  });

  const primerSheet = primed && (
    <Sheet open title={t(`permissions.${primed}.title`)} onClose={() => setPrimed(null)}>
      <Primer name={primed} />
      <Button
        label={t('common.continue')}
        icon="arrow-forward"
        onPress={() => {
          setPrimed(null);
          return ask(primed);
        }}
      />
    </Sheet>
  );

  return { permissions, fix, fixAction, primerSheet };
}
