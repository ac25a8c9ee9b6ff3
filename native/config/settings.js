/** The settings of a phone build. docs/phone-builds.md describes each. */
const { existsSync } = require('node:fs');
const path = require('node:path');

// Gradle and CocoaPods come here without Expo's command line, and must see the same settings as it does.
const envFile = path.join(__dirname, '../../.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

const {
  EXPO_PUBLIC_SERVER_URL = '',
  GOOGLE_MAPS_API_KEY,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
} = process.env;

const googleMapsKey = GOOGLE_MAPS_API_KEY || undefined;
const firebaseFiles = { android: GOOGLE_SERVICES_JSON || undefined, ios: GOOGLE_SERVICES_PLIST || undefined };

/** What native/settings.ts reads on the phone. */
const appSettings = {
  serverUrl: EXPO_PUBLIC_SERVER_URL.replace(/\/$/, ''),
  hasGoogleMapsKey: Boolean(googleMapsKey),
  hasFirebase: { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) },
};

function requireSecureServer() {
  if (!appSettings.serverUrl.startsWith('https://') || !URL.canParse(appSettings.serverUrl)) {
    throw new Error('A release needs EXPO_PUBLIC_SERVER_URL, set to the https:// address of the server.');
  }
}

module.exports = { appSettings, firebaseFiles, googleMapsKey, requireSecureServer };
