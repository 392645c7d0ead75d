// The screens are in English, so they must not mirror on a phone set to a right-to-left language.
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
    attributes["android:supportsRtl"] = "false";
    // Without this, a library that says otherwise would fail the manifest merge.
    attributes["tools:replace"] = "android:supportsRtl";
    return mod;
  });
