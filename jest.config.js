const androidPreset = require("jest-expo/android/jest-preset");

// These ship as ES modules, which Jest must transform.
const ES_PACKAGES =
  "(jest-)?react-native|@react-native|@react-navigation|expo|@expo|lucide|react-redux|@reduxjs|immer";

const inNode = {
  transform: {
    "\\.js$": [
      "babel-jest",
      { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] },
    ],
  },
};

const asAndroid = {
  preset: "jest-expo/android",
  setupFilesAfterEnv: ["<rootDir>/tests/support/androidLibraries.js"],
  transform: { "\\.mjs$": androidPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_PACKAGES})`],
};

// Jest runs a project's set-up only when one of its tests is to run, and before any worker starts,
// so no two workers build or install the same thing.
const withJvm = { globalSetup: "<rootDir>/tests/support/buildJvmFirst.js" };
const withPreview = { globalSetup: "<rootDir>/tests/support/buildPreviewFirst.js" };

const project = (folder, ...settings) =>
  Object.assign(
    { displayName: folder, testMatch: [`<rootDir>/tests/${folder}/*.test.js`] },
    ...settings,
  );

module.exports = {
  testTimeout: 240_000,
  projects: [
    project("rules", inNode),
    project("native", inNode, withJvm),
    project("build", inNode, withJvm),
    project("browser", inNode, withPreview),
    project("store", asAndroid, withJvm),
    project("screens", asAndroid),
  ],
};
