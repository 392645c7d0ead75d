// A release build's lint can run out of the 512 MB of Metaspace that Expo's template allows Gradle.
const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "org.gradle.jvmargs",
      "-Xmx2048m -XX:MaxMetaspaceSize=1024m",
    );
    return mod;
  });
