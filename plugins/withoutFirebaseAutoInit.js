const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// By default Firebase registers the phone with Google at first launch. With these settings it
// waits for the token request that follows the user's turning notifications on.
const disabledSettings = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

function disableAutoInit(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const name of disabledSettings) {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
  }
  return config;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withAndroidManifest(config, disableAutoInit);
