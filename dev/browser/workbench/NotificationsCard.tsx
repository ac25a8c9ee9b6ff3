import { useState, type ReactElement } from 'react';
import { fetchNextShift } from '../../stand-ins/next-shift';
import { SCRIPTS, type Script } from '../../stand-ins/push';
import { SERVER_URL } from '../settings';
import { Card, Pill, type PanelProps } from './controls';

export function NotificationsCard({ phone, state }: PanelProps): ReactElement {
  const [lacksShift, setLacksShift] = useState(false);
  const shade = phone.notifications();

  async function push(alertAbout: Script): Promise<void> {
    const shift = await fetchNextShift(SERVER_URL, phone.pushToken());
    setLacksShift(!shift);
    if (shift) phone.push(alertAbout(shift));
  }

  return (
    <Card title="Notifications">
      {shade.map(({ id, title, body, pinned }) => (
        <button key={id} type="button" className="wb-item" onClick={() => phone.tapNotification(id)}>
          <span>
            <strong>{title}</strong>
            <small>{body}</small>
          </span>
          <em>{pinned ? 'Pinned' : 'Open'}</em>
        </button>
      ))}
      <p>
        {shade.length === 0 && 'None showing. '}Reminders to come: {state.reminders.length}.
      </p>
      <div className="wb-pills">
        {Object.entries(SCRIPTS).map(([label, script]) => (
          <Pill key={label} label={label} onPress={() => push(script)} />
        ))}
      </div>
      {lacksShift && <p role="alert">Sign in first, as someone with a shift to come.</p>}
    </Card>
  );
}
