const { existsSync, readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { ENV_FILE_PATH } = require('./scripts/envFilePath');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this file's values, which Metro's cache key does not cover.
  cacheVersion: existsSync(ENV_FILE_PATH)
    ? readFileSync(ENV_FILE_PATH, 'utf8')
    : '',
});
