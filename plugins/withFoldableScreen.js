// Folding or unfolding a phone changes its smallest screen size. Unless the activity says that it handles
// that change, Android makes it again, and an open edit is lost.
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = new Set(attributes["android:configChanges"].split("|"));
    attributes["android:configChanges"] = [...handled.add("smallestScreenSize")].join("|");
    return mod;
  });
