const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's virtual environment and region data would add thousands of files to the watcher.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const serverPattern = new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`);
config.resolver.blockList = [config.resolver.blockList, serverPattern].flat();

module.exports = config;
