import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';

/** With a source map, Hermes leaves its debug tables out of the bundle, as it does on Android. */
export function withIosSourceMap(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (xcodeConfig) => {
    const sourceMapPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    xcodeConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return xcodeConfig;
  });
}
