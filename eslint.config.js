const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const forbid = (files, group, message) => ({
  files,
  ignores: ["**/*.web.js"],
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

module.exports = defineConfig([
  { ignores: ["android/", "build/", ".expo/", ".stryker-tmp/"] },
  expo,
  { rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }], "prefer-const": "error" } },
  {
    files: ["*.config.js", "plugins/**", "scripts/**", "tests/**", "bench/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
  forbid(["src/rules/**"], ["../*", "react*", "expo*"], "Rules are pure functions."),
  forbid(["src/api/**"], ["**/mock/**", "**/redux/**"], "The stand-in is for .web.js twins only."),
  forbid(
    ["src/screens/**", "src/components/**", "src/navigators/**"],
    ["**/api/**", "**/mock/**", "**/redux/**"],
    "Screens reach data through hooks.",
  ),
]);
