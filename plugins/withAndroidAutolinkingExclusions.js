const { withSettingsGradle } = require('expo/config-plugins');
const { insertCodeBlock } = require('./insertCodeBlock');

/** Leaves the Expo modules in `packageNames` out of the Android build. */
module.exports = function withAndroidAutolinkingExclusions(config, { packageNames }) {
  return withSettingsGradle(config, (modConfig) =>
    insertCodeBlock(modConfig, {
      tag: 'autolinking-exclusions',
      anchor: /expoAutolinking\.useExpoModules\(\)/,
      code: `expoAutolinking.exclude = ${JSON.stringify(packageNames)}`,
    }),
  );
};
