import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Image, useColorScheme } from 'react-native';
import { cssVariables, paletteFor } from '@shiftlark/core/theme/palette';
import logo from '../../../assets/logo.png';
import type { FakePhone } from '../../stand-ins/phone';
import { CONSOLE_URL } from '../settings';
import { Pill, Switch } from './controls';
import { HandOffCard } from './HandOffCard';
import { NotificationsCard } from './NotificationsCard';
import { PhoneFrame } from './PhoneFrame';
import { PositionCard } from './PositionCard';
import { ConditionsCard, PermissionsCard } from './SettingsCards';
import { SignInCard } from './SignInCard';
import './workbench.css';

const TITLES = { worker: 'Worker’s phone', supervisor: 'Supervisor’s phone' };
type PhoneName = keyof typeof TITLES;

function PhoneCards({ phone }: { phone: FakePhone }): ReactElement {
  const state = useSyncExternalStore(phone.subscribe, phone.state);
  return (
    <>
      <NotificationsCard phone={phone} state={state} />
      <HandOffCard state={state} />
      <PositionCard phone={phone} state={state} />
      <ConditionsCard phone={phone} state={state} />
      <PermissionsCard phone={phone} state={state} />
    </>
  );
}

/** Each phone is this same page in a frame of its own. The panel works it through that frame's `window.phone`. */
export function Workbench(): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [phones, setPhones] = useState<Partial<Record<PhoneName, FakePhone>>>({});
  const [showsBoth, setShowsBoth] = useState(false);
  const [chosen, setChosen] = useState<PhoneName>('worker');
  const names: PhoneName[] = showsBoth ? ['worker', 'supervisor'] : ['worker'];
  const controlled = phones[showsBoth ? chosen : 'worker'];

  return (
    <div className="wb" style={{ ...cssVariables(paletteFor(colorScheme)), colorScheme }}>
      {names.map((name) => (
        <PhoneFrame
          key={name}
          name={name}
          title={TITLES[name]}
          phone={phones[name]}
          onLaunch={(phone) => setPhones((others) => ({ ...others, [name]: phone }))}
        />
      ))}
      <main className="wb-panel">
        <header>
          <Image source={logo} style={{ width: 40, height: 40, borderRadius: 10 }} />
          <h1>Shiftlark</h1>
          <Switch label="Two phones" on={showsBoth} onChange={setShowsBoth} />
          <a className="wb-pill" href={CONSOLE_URL} target="_blank" rel="noreferrer">
            Open the console
          </a>
        </header>
        {showsBoth && (
          <div className="wb-pills" role="group" aria-label="The phone that the panel controls">
            {names.map((name) => (
              <Pill
                key={name}
                label={TITLES[name]}
                chosen={name === chosen}
                onPress={() => setChosen(name)}
              />
            ))}
          </div>
        )}
        <div className="wb-cards">
          <SignInCard />
          {controlled && <PhoneCards phone={controlled} />}
        </div>
      </main>
    </div>
  );
}
