// Android's date and time pickers draw in the theme's accent colour, which is teal unless set. Expo
// has no setting for it, so this points it at `primaryColor` from app.json.
const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    });
    return mod;
  });
