const { withAndroidManifest } = require('expo/config-plugins');

const INTENT_ACTIONS = ['android.bluetooth.adapter.action.REQUEST_ENABLE', 'android.settings.LOCATION_SOURCE_SETTINGS'];

/**
 * Declares the system intents that the app sends. `Linking.sendIntent` rejects an intent that it cannot resolve, and
 * from Android 11 an activity of another package may be hidden from resolution unless `<queries>` lists its intent.
 */
module.exports = function withSystemIntentQueries(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { queries } = modConfig.modResults.manifest;
    const declaredActions = queries
      .flatMap((query) => query.intent ?? [])
      .flatMap((intent) => intent.action ?? [])
      .map((action) => action.$['android:name']);
    for (const action of INTENT_ACTIONS.filter((name) => !declaredActions.includes(name))) {
      queries.push({ intent: [{ action: [{ $: { 'android:name': action } }] }] });
    }
    return modConfig;
  });
};
