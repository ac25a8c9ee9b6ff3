import * as Network from 'expo-network';
import { SECOND_MS } from '@shiftlark/core/time/units';
import type { Device } from '../../app/device';
import { createFakePhone, type FakePhone } from '../stand-ins/phone';
import type { PhoneState } from '../stand-ins/state';
import { browserDisk, browserLens, browserStore } from './hardware';
import { followNextShift } from '../stand-ins/next-shift';
import { setSignal } from './radio';
import { SERVER_URL } from './settings';

declare global {
  interface Window {
    /** For the workbench and for browser tests. */
    phone: FakePhone;
  }
}

/** Until someone moves it, the phone is on the site of its user's next shift, so a first clock-in verifies. */
function stayingOnSite(phone: FakePhone, device: Device): Pick<Device, 'location' | 'push'> {
  async function goToSite(): Promise<void> {
    if (phone.state().position === 'on_site') await followNextShift(SERVER_URL, phone);
  }
  return {
    location: { ...device.location, watch: (onFix) => goToSite().then(() => device.location.watch(onFix)) },
    push(socketFed) {
      const gateway = device.push(socketFed);
      return {
        ...gateway,
        async register(token) {
          await gateway.register(token);
          void goToSite();
        },
      };
    },
  };
}

/** A reload is a kill: the phone called `name` keeps its state, storage and files. */
export function launchBrowserPhone(name: string): { phone: FakePhone; device: Device } {
  const prefix = `phone:${encodeURIComponent(name)}:`;
  const phone = createFakePhone({
    serverUrl: SERVER_URL,
    state: {
      ...(JSON.parse(localStorage.getItem(`${prefix}state`) ?? '{}') as Partial<PhoneState>),
      onScreen: true,
    },
    storage: browserStore(`${prefix}storage:`),
    secrets: browserStore(`${prefix}secrets:`),
    disk: browserDisk(`${prefix}files`),
    lens: browserLens,
  });
  window.phone = phone;
  setSignal(phone.state().signal);
  phone.subscribe((state) => {
    setSignal(state.signal);
    localStorage.setItem(`${prefix}state`, JSON.stringify(state));
  });
  setInterval(() => void phone.tick(), SECOND_MS);

  const device = phone.launch();
  const lifecycle: Device['lifecycle'] = {
    ...device.lifecycle,
    onNetworkChange(listen) {
      const stop = device.lifecycle.onNetworkChange(listen);
      const browser = Network.addNetworkStateListener(({ isConnected }) =>
        listen(isConnected === true && phone.state().signal),
      );
      return () => {
        stop();
        browser.remove();
      };
    },
  };
  return { phone, device: { ...device, ...stayingOnSite(phone, device), lifecycle } };
}
