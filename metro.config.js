require('tsx/cjs');
const { getDefaultConfig } = require('expo/metro-config');
const { readReleaseConfig } = require('./src/services/releaseConfig');

// A release with a missing or insecure address fails when it is bundled, not when it is launched.
if (process.env.NODE_ENV === 'production') readReleaseConfig();

module.exports = getDefaultConfig(__dirname);
