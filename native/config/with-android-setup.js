const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const NOTIFEE_SERVICE = 'app.notifee.core.ForegroundService';
const STORAGE_MB = '200';

/** notifee declares a `shortService`, which Android 14 ends with an error after three minutes. */
function withLocationService(config) {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== NOTIFEE_SERVICE);
    const attributes = {
      'android:name': NOTIFEE_SERVICE,
      'android:exported': 'false',
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    };
    application.service = [...others, { $: attributes }];
    return mod;
  });
}

/** AsyncStorage's own 6 MB would not hold weeks of unsent work. */
function withLargerStorage(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_MB,
    );
    return mod;
  });
}

module.exports = (config) => withPlugins(config, [withLocationService, withLargerStorage]);
