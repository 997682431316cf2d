const { withMainActivity } = require('expo/config-plugins');
const { insertCodeBlock } = require('./insertCodeBlock');

const KOTLIN_CODE = `    val isLaunchedFromHistory =
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isLaunchedFromHistory) {
      intent.data = null
    }`;

/**
 * Android restores a killed activity with the intent that first launched it. This removes that
 * intent's URL, which would open the camera or a packet a second time.
 */
module.exports = function withAndroidStaleLinkRemoval(config) {
  return withMainActivity(config, (modConfig) =>
    insertCodeBlock(modConfig, {
      tag: 'stale-link-removal',
      anchor: /super\.onCreate\(/,
      code: KOTLIN_CODE,
    }),
  );
};
