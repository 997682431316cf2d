const { withAndroidStyles } = require('expo/config-plugins');

/**
 * Keeps dialogs, the date picker and default text colors light when the phone is in dark mode.
 * On Android, `userInterfaceStyle` has no effect without the expo-system-ui package.
 */
module.exports = function withAndroidLightTheme(config) {
  return withAndroidStyles(config, (modConfig) => {
    const appTheme = modConfig.modResults.resources.style.find(({ $ }) => $.name === 'AppTheme');
    appTheme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return modConfig;
  });
};
