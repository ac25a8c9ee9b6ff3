import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { boolean, object, string } from 'yup';
import type { Device } from '../app/device';

export const platform: Device['platform'] = Platform.OS === 'ios' ? 'ios' : 'android';

export const appVersion = string().required().validateSync(Constants.expoConfig?.version);

/** What `config/settings.js` put into the build. */
export const settings = object({
  serverUrl: string().required(),
  hasGoogleMapsKey: boolean().required(),
  hasFirebase: object({ android: boolean().required(), ios: boolean().required() }),
}).validateSync(Constants.expoConfig?.extra);
