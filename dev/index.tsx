/** The app in a browser: `/?phone=NAME` is one phone, and `/` is the workbench around one or two of them. */
// First, because socket.io takes hold of WebSocket as it loads.
import './browser/radio';
import '../global.css';
import { registerRootComponent } from 'expo';
import { App } from '../app/App';
import { createRuntime } from '../app/runtime';
import { launchBrowserPhone } from './browser/browser-phone';
import { PHONE_NAME } from './browser/settings';
import { browserViews } from './browser/views';
import { Workbench } from './browser/workbench/Workbench';

const WORKBENCH_MIN_WIDTH = 760;

if (PHONE_NAME === null && window.innerWidth >= WORKBENCH_MIN_WIDTH) {
  registerRootComponent(Workbench);
} else {
  const { phone, device } = launchBrowserPhone(PHONE_NAME ?? 'worker');
  const runtime = createRuntime(device);
  const views = browserViews(phone);
  registerRootComponent(() => <App runtime={runtime} views={views} />);
}
