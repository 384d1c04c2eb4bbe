const { withAndroidManifest } = require('expo/config-plugins');

const INTENT_ACTIONS = ['android.bluetooth.adapter.action.REQUEST_ENABLE', 'android.settings.LOCATION_SOURCE_SETTINGS'];

/**
 * Declares the system intents that the app sends. `Linking.sendIntent` rejects an intent that it cannot resolve, and
 * from Android 11 an activity of another package may be hidden from resolution unless `<queries>` lists its intent.
 */
module.exports = function withSystemIntentQueries(config) {
  return withAndroidManifest(config, (modConfig) => {
    const [queries] = modConfig.modResults.manifest.queries;
    for (const actionName of INTENT_ACTIONS) {
      const isDeclared = queries.intent.some((intent) => intent.action[0].$['android:name'] === actionName);
      if (!isDeclared) queries.intent.push({ action: [{ $: { 'android:name': actionName } }] });
    }
    return modConfig;
  });
};
