import type { ReactElement } from 'react';
import { PERMISSION_NAMES } from '../../stand-ins/state';
import { Card, Select, Switch, type PanelProps } from './controls';

const PERMISSION_LABELS = {
  location: 'Location',
  background: 'Location all the time',
  camera: 'Camera',
  notifications: 'Notifications',
};
const PERMISSION_STATES = { askable: 'Not asked', granted: 'Allowed', denied: 'Denied' };
const TEXT_PERCENTAGES = { '100': '100%', '130': '130%', '150': '150%', '200': '200%' };

export function PermissionsCard({ phone, state }: PanelProps): ReactElement {
  return (
    <Card title="Permissions">
      {PERMISSION_NAMES.map((name) => (
        <Select
          key={name}
          label={PERMISSION_LABELS[name]}
          value={state.permissions[name]}
          options={PERMISSION_STATES}
          onChange={(permission) => phone.set({ permissions: { [name]: permission } })}
        />
      ))}
      <Switch
        label="Location switched on"
        on={state.locationOn}
        onChange={(locationOn) => phone.set({ locationOn })}
      />
      <Switch label="Precise location" on={state.precise} onChange={(precise) => phone.set({ precise })} />
      <Switch
        label="Say no when asked"
        on={state.answers.location === 'deny'}
        onChange={(no) =>
          PERMISSION_NAMES.forEach((name) => phone.set({ answers: { [name]: no ? 'deny' : 'allow' } }))
        }
      />
    </Card>
  );
}

export function ConditionsCard({ phone, state }: PanelProps): ReactElement {
  return (
    <Card title="Conditions">
      <Switch label="Offline" on={!state.signal} onChange={(off) => phone.set({ signal: !off })} />
      <Switch label="Screen off" on={!state.onScreen} onChange={(off) => phone.set({ onScreen: !off })} />
      <Switch
        label="Battery saver"
        on={state.batterySaver}
        onChange={(batterySaver) => phone.set({ batterySaver })}
      />
      <Switch
        label="Storage full"
        on={state.storageFull}
        onChange={(storageFull) => phone.set({ storageFull })}
      />
      <Select
        label="Text size"
        value={String(Math.round(state.textScale * 100))}
        options={TEXT_PERCENTAGES}
        onChange={(percentage) => phone.set({ textScale: Number(percentage) / 100 })}
      />
    </Card>
  );
}
