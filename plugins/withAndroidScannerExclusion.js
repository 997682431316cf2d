const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

function withoutDocumentScanner(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return modConfig;
  });
}

// This entry of expo-camera's manifest makes Google Play services download the scanner module.
function withoutScannerDownload(config) {
  return withAndroidManifest(config, (modConfig) => {
    const name = 'com.google.mlkit.vision.DEPENDENCIES';
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, name);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      { $: { 'android:name': name, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });
}

/** Leaves out the parts of ML Kit for which expo-camera's own plugin has no option. */
module.exports = function withAndroidScannerExclusion(config) {
  return withoutScannerDownload(withoutDocumentScanner(config));
};
