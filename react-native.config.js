const { firebaseFiles } = require('./native/config/settings');

// Firebase's native build steps need its file, so a platform without one does not link Firebase at all.
const unlinked = Object.keys(firebaseFiles).filter((platform) => !firebaseFiles[platform]);
const linking =
  unlinked.length > 0 ? { platforms: Object.fromEntries(unlinked.map((platform) => [platform, null])) } : {};

module.exports = {
  dependencies: { '@react-native-firebase/app': linking, '@react-native-firebase/crashlytics': linking },
};
