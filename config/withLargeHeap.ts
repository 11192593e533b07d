import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/** expo-print holds a notebook's HTML, about 40 MB with 200 photos, several times on the Java heap. */
export function withLargeHeap(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:largeHeap'] = 'true';
    return manifestConfig;
  });
}
