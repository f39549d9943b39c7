const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^\s/]\S*$/.test(serverUrl)) {
  throw new Error(
    `A release build needs an https:// address in EXPO_PUBLIC_SERVER_URL, not "${serverUrl}"`,
  );
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tflite');
// The server's virtual environment holds thousands of files that Metro would index and watch.
config.resolver.blockList.push(new RegExp(`\\${path.sep}\\.venv\\${path.sep}`));
// The address is inlined into transformed modules, so a cached one must not outlive it.
config.cacheVersion = serverUrl;

module.exports = config;
