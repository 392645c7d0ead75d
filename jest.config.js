const androidPreset = require("jest-expo/android/jest-preset");

const inFolders = (...folders) => folders.map((folder) => `<rootDir>/tests/${folder}/*.test.js`);

// These ship as ES modules, which Jest must transform.
const ES_PACKAGES =
  "(jest-)?react-native|@react-native|@react-navigation|expo|@expo|lucide|react-redux|@reduxjs|immer";

module.exports = {
  globalSetup: "<rootDir>/tests/support/buildFirst.js",
  testTimeout: 240_000,
  projects: [
    {
      displayName: "node",
      testMatch: inFolders("rules", "native", "build", "browser"),
      transform: {
        "\\.js$": [
          "babel-jest",
          { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] },
        ],
      },
    },
    {
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: inFolders("store", "screens"),
      setupFilesAfterEnv: ["<rootDir>/tests/support/androidLibraries.js"],
      transform: { "\\.mjs$": androidPreset.transform["\\.[jt]sx?$"] },
      transformIgnorePatterns: [`/node_modules/(?!${ES_PACKAGES})`],
    },
  ],
};
