// Only a release is bundled from this root, and every way of building one comes through here.
require('./native/config/settings').requireSecureServer();

module.exports = require('./metro.shared')(__dirname);
