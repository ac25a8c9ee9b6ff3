import './global.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { createRuntime } from './app/runtime';
import { device } from './native/device';
import { views } from './native/views';

// Outside any component: the system can start the app with no screen, just to deliver fixes.
const runtime = createRuntime(device);

registerRootComponent(() => createElement(App, { runtime, views }));
