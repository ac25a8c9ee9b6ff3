/** The app on a development build: the real adapters, with scripted alerts in the developer menu. */
import '../../global.css';
import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { App } from '../../app/App';
import { createRuntime } from '../../app/runtime';
import { device } from '../../native/device';
import { views } from '../../native/views';
import { fetchNextShift } from '../stand-ins/next-shift';
import { SCRIPTS, scriptedPush } from '../stand-ins/push';

const push = scriptedPush(device);
const runtime = createRuntime({ ...device, push: push.gateway });

void registerDevMenuItems(
  Object.entries(SCRIPTS).map(([name, alertAbout]) => ({
    name,
    shouldCollapse: true,
    callback: () =>
      void fetchNextShift(device.serverUrl, push.token()).then(
        (shift) => shift && push.emit(alertAbout(shift)),
      ),
  })),
);

registerRootComponent(() => <App runtime={runtime} views={views} />);
