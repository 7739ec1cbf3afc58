const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's virtual environment and region data would add thousands of files to the watcher.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const serverPattern = new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`);
config.resolver.blockList = [config.resolver.blockList, serverPattern].flat();

// A production transform inlines these values, but Metro's cache key omits them. Without this, a
// release that is built after `npm test` could keep the test's server address.
if (process.env.NODE_ENV === 'production') {
  config.cacheVersion = `${process.env.EXPO_PUBLIC_API_URL} ${process.env.EXPO_PUBLIC_STORE_URL}`;
}

module.exports = config;
