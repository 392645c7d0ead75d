const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const DRAWING = ["screens", "components", "navigators"];

// What each place in src/ may import. docs/how-it-works.md shows the same table.
const LAYERS = [
  { folders: ["rules"], may: [], packages: ["dayjs", "valibot"] },
  {
    folders: ["api"],
    may: ["rules", "../modules"],
    mayOnWeb: ["mock", "../app.json"],
    packages: [
      "react-native",
      "@react-native-async-storage/async-storage",
      "react-native-share",
      ...["av", "constants", "crypto", "file-system", "linking", "notifications"].map(
        (name) => `expo-${name}`,
      ),
    ],
  },
  { folders: ["redux"], may: ["api", "rules"], packages: ["@reduxjs/toolkit"] },
  {
    folders: ["hooks"],
    may: ["redux", "rules", "constants", "api"],
    except: ["api/storage.js", "api/serviceFiles.js"],
    packages: [
      "react",
      "react-redux",
      "@react-navigation/native",
      "react-native-toast-message",
      "expo-font",
      "@expo-google-fonts/inter",
    ],
  },
  {
    folders: DRAWING,
    may: ["hooks", "constants", "assets", "rules"],
    packages: [
      "react",
      "react-native",
      "@react-navigation/native",
      "@react-navigation/native-stack",
      "@react-native-community/datetimepicker",
      "react-native-safe-area-context",
      "react-native-toast-message",
      "expo-linear-gradient",
      "expo-splash-screen",
    ],
  },
  { folders: ["constants"], may: ["assets", "rules"], packages: [] },
  { folders: ["assets"], may: [], packages: ["lucide-react-native"] },
  { folders: ["mock"], may: ["rules"], packages: ["react", "expo-crypto"] },
];

function restrict({ folders, may, except = [], packages }, files) {
  const message = "See the table of layers in docs/how-it-works.md.";
  const target = folders.map((folder) => `src/${folder}`);
  const allowed = [...folders, ...may].map((place) => `src/${place}`);
  const zones = [
    { target, from: ".", except: [...allowed, "node_modules"], message },
    ...except.map((file) => ({ target, from: `src/${file}`, message })),
  ];
  const otherPackage = `^(?!(?:${["\\.\\.?", ...packages].join("|")})(?:/|$))`;
  return {
    files: target.map((folder) => `${folder}/**/${files}`),
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
      "no-restricted-imports": ["error", { patterns: [{ regex: otherPackage, message }] }],
      "no-restricted-syntax": [
        "error",
        { selector: "ImportExpression, CallExpression[callee.name=require]", message },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ["android/", "build/", ".expo/"] },
  expo,
  { rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }], "prefer-const": "error" } },
  {
    files: ["*.config.js", "plugins/**", "scripts/**", "tests/**", "bench/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
  LAYERS.flatMap(({ mayOnWeb = [], ...layer }) => [
    restrict(layer, "*.js"),
    restrict({ ...layer, may: [...layer.may, ...mayOnWeb] }, "*.web.js"),
  ]),
]);
