import { randomUUID } from 'expo-crypto';
import type { Device } from '../app/device';
import { camera } from './camera';
import { reportCrash } from './crashes';
import { files } from './files';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { notifications } from './notifications';
import { appVersion, platform, settings } from './settings';
import { secrets, storage } from './storage';
import { system } from './system';

export const device: Device = {
  platform,
  appVersion,
  serverUrl: settings.serverUrl,
  now: () => Date.now(),
  newId: randomUUID,
  storage,
  secrets,
  location,
  notifications,
  camera,
  files,
  lifecycle,
  system,
  // There is no push vendor.
  push: (socketFed) => socketFed,
  reportCrash,
};
