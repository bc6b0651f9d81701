const { getDefaultConfig } = require('expo/metro-config');

const createAppConfig = require('../app.config');

/** @param {string} projectRoot */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite runs SQLite as WebAssembly in the browser.
  config.resolver.assetExts.push('wasm');
  // Web builds inline the app config, so a changed build setting must invalidate the cache.
  config.cacheVersion = JSON.stringify(createAppConfig({ projectRoot }).extra);
  return config;
};
