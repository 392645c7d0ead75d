// Sets the items of Android's theme that app.json has no setting for.
const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const ITEMS = {
  // The date and time pickers draw in this colour, which is teal unless set.
  colorAccent: "@color/colorPrimary",
  // Xiaomi phones in dark mode darken a light app unless its theme forbids it.
  "android:forceDarkAllowed": "false",
};

module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const [name, value] of Object.entries(ITEMS)) {
      mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name,
        value,
      });
    }
    return mod;
  });
