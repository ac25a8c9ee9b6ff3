import type { ReactElement } from 'react';
import { Card, type PanelProps } from './controls';

export function HandOffCard({ state }: Pick<PanelProps, 'state'>): ReactElement | null {
  const latest = Object.entries({
    Maps: state.navigatedTo.at(-1)?.name,
    'Share sheet': state.shared.at(-1)?.fileName,
    Settings: state.opened.at(-1)?.replace('_', ' '),
    'Crash report': state.crashes.at(-1),
  }).filter(([, what]) => what);
  if (latest.length === 0) return null;
  return (
    <Card title="Last handed to other apps">
      {latest.map(([app, what]) => (
        <p key={app}>
          <strong>{app}:</strong> {what}
        </p>
      ))}
    </Card>
  );
}
