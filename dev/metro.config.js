const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList.push(/[\\/]server[\\/]\.venv[\\/].*/);
// expo-sqlite runs on WebAssembly in the browser that the end-to-end tests use.
config.resolver.assetExts.push('wasm');

module.exports = config;
