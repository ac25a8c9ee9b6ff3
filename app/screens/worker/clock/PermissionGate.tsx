import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Hero } from '../../../components/Hero';
import { IconCircle } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { useRuntime } from '../../../store/hooks';
import { PERMISSION_ICONS, Primer } from '../../shared/permissions/Primer';
import { usePermissions } from '../../shared/permissions/use-permissions';
import { ClockStep } from './ClockStep';
import { nextGate, type Gate, type PrimerGate } from './permission-gate';

function PrimerStep({ name, onContinue }: { name: PrimerGate; onContinue: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <ClockStep
      type="in"
      footer={<Button label={t('common.continue')} icon="arrow-forward" onPress={onContinue} />}
    >
      <Hero
        picture={<IconCircle name={PERMISSION_ICONS[name].main} size={80} />}
        title={t(`permissions.${name}.title`)}
      />
      <Card>
        <Primer name={name} />
      </Card>
    </ClockStep>
  );
}

function SettingsStep({
  gate,
  onContinue,
}: {
  gate: Exclude<Gate, PrimerGate>;
  onContinue: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const onlyWarns = gate === 'route_warning';
  const settings = (
    <Button
      variant={onlyWarns ? 'secondary' : 'primary'}
      label={t('common.openSettings')}
      icon="settings"
      onPress={() => (gate === 'switched_off' ? system.openLocationSettings() : system.openSettings())}
    />
  );
  return (
    <ClockStep
      type="in"
      secondary={onlyWarns && settings}
      footer={
        onlyWarns ? (
          <Button label={t('common.continue')} icon="arrow-forward" onPress={onContinue} />
        ) : (
          settings
        )
      }
    >
      <Hero
        picture={
          <IconCircle
            name={onlyWarns ? 'footsteps' : 'location'}
            tone={onlyWarns ? 'warn' : 'bad'}
            size={80}
          />
        }
        title={t(`permissions.blocked.${gate}.title`)}
        text={t(`permissions.blocked.${gate}.text`)}
      />
    </ClockStep>
  );
}

/** Holds back a clock-in until the phone can say where the worker is. Nothing else is ever held back. */
export function PermissionGate({ children }: { children: ReactNode }): ReactNode {
  const { permissions, ask } = usePermissions();
  const [passed, setPassed] = useState<Gate[]>([]);
  // Once through, the gate stays open: closing it would unmount the result and then clock in a second time.
  const [through, setThrough] = useState(false);
  if (through) return children;

  const gate = permissions && nextGate(permissions, passed);
  if (!gate) {
    if (permissions) setThrough(true);
    return (
      <ClockStep type="in">
        <Spinner size="large" />
      </ClockStep>
    );
  }

  const pass = (): void => setPassed((before) => [...before, gate]);
  return gate === 'location' || gate === 'background' || gate === 'notifications' ? (
    <PrimerStep key={gate} name={gate} onContinue={() => ask(gate).then(pass)} />
  ) : (
    <SettingsStep gate={gate} onContinue={pass} />
  );
}
