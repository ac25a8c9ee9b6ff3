const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repository = __dirname.replace(/[^\w]/g, '\\$&');
/** Our own dot-folders and build output. Packages keep their code in `dist`, so theirs stays visible. */
const NOT_SOURCE = new RegExp(
  String.raw`^${repository}[\\/](?:(?!node_modules[\\/])[^\\/]+[\\/])*(?:\.(?!env)[^\\/]+|dist|test-results|screenshots)(?:[\\/]|$)`,
);

/** The Metro configuration of each Expo project root: this folder, `dev/` and `dev/phone/`. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Without it, a root under dev/ never sees edits in app/.
  config.watchFolders = [__dirname];
  config.resolver.blockList = [config.resolver.blockList, NOT_SOURCE].flat();
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
