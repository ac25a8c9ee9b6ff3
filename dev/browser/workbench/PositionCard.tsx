import type { ReactElement } from 'react';
import { moveBy } from '@shiftlark/core/geo/projection';
import { NEW_PHONE, whereIs } from '../../stand-ins/state';
import { followNextShift } from '../../stand-ins/next-shift';
import { SERVER_URL } from '../settings';
import { Card, Pill, type PanelProps } from './controls';

const GOOD_FIX = { hasFix: true, mocked: false, accuracyM: NEW_PHONE.accuracyM };
const FIXES = {
  Good: GOOD_FIX,
  Weak: { ...GOOD_FIX, accuracyM: 250 },
  Mocked: { ...GOOD_FIX, mocked: true },
  'No fix': { ...GOOD_FIX, hasFix: false },
};

export function PositionCard({ phone, state }: PanelProps): ReactElement {
  const { lat, lng } = whereIs(state);
  const away = (): typeof state.site => moveBy(phone.state().site, { eastM: 1200, northM: 1600 });
  const fromSite = (move: () => unknown) => () => followNextShift(SERVER_URL, phone).then(move);
  return (
    <Card title="Position">
      <div className="wb-pills">
        <Pill
          label="On site"
          chosen={state.position === 'on_site'}
          onPress={fromSite(() => phone.set({ position: 'on_site' }))}
        />
        <Pill label="2 km away" chosen={lat === away().lat} onPress={fromSite(() => phone.moveTo(away()))} />
        <Pill label="Walk 200 m" onPress={fromSite(() => phone.walk(200))} />
      </div>
      <div className="wb-pills">
        {Object.entries(FIXES).map(([label, fix]) => (
          <Pill
            key={label}
            label={label}
            chosen={
              fix.hasFix === state.hasFix && fix.mocked === state.mocked && fix.accuracyM === state.accuracyM
            }
            onPress={() => phone.set(fix)}
          />
        ))}
      </div>
      <p>
        {lat.toFixed(4)}, {lng.toFixed(4)} · {state.routeRunning ? 'Recording the route' : 'Not tracking'}
      </p>
    </Card>
  );
}
