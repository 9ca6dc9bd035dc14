const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.dirname(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.blockList.push(
  new RegExp(`^${escapeRegExp(repositoryRoot)}/(server|out|test-results)/.*`),
);
// expo-sqlite runs on WebAssembly in the browser that the end-to-end tests use.
config.resolver.assetExts.push('wasm');

module.exports = config;
