require('tsx/cjs');
const { getDefaultConfig } = require('expo/metro-config');
const { readReleaseConfig } = require('./src/services/releaseConfig');

// A release with a missing or insecure address fails when it is bundled, not when it is launched.
if (process.env.NODE_ENV === 'production') readReleaseConfig();

const config = getDefaultConfig(__dirname);

// Babel inlines these variables, but Metro's cache key omits them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

module.exports = config;
