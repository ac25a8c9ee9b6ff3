const { appSettings } = require('../../native/config/settings');
const { version } = require('../../package.json');

// Only what a development build asks the bundler for. Its native half comes from the root's app.config.ts.
module.exports = {
  name: 'Shiftlark',
  slug: 'shiftlark',
  scheme: 'shiftlark',
  version,
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  extra: appSettings,
};
