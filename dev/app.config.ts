import type { ExpoConfig } from 'expo/config';

/** Used only to serve JavaScript. A phone's development build is made from the root config. */
const config: ExpoConfig = {
  name: 'Handlens',
  slug: 'handlens',
  version: '2.0.0',
  scheme: 'handlens',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'dark',
  web: { output: 'single', favicon: '../assets/images/logo.png' },
};

export default config;
