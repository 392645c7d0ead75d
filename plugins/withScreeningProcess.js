// Expo's MainApplication loads React Native in every process. In the screening process that would
// delay every ring, and can crash before the first unlock.
const { withMainApplication } = require("expo/config-plugins");

const GUARD = "isScreeningProcess";

const EDITS = [
  {
    what: "the MainApplication class",
    find: /^class MainApplication : Application\(\), ReactApplication \{\n/m,
    put: `$&
  private val ${GUARD}: Boolean
    get() = Application.getProcessName().endsWith(":screening")
`,
  },
  {
    what: "the reactNativeHost initialiser",
    find: /(override val reactNativeHost: ReactNativeHost) = (ReactNativeHostWrapper\([^]*?\n {2}\))\n/,
    put: "$1 by lazy { $2 }\n",
  },
  {
    what: "super.onCreate()",
    find: /(?<=override fun onCreate\(\) \{\n) {4}super\.onCreate\(\)\n/,
    put: `$&    if (${GUARD}) return\n`,
  },
  {
    what: "super.onConfigurationChanged()",
    find: /(?<=Configuration\) \{\n) {4}super\.onConfigurationChanged\(newConfig\)\n/,
    put: `$&    if (${GUARD}) return\n`,
  },
];

const KNOWN_MEMBERS = "reactNativeHost, reactHost, onCreate, onConfigurationChanged";

function mismatch(problem) {
  return new Error(
    `withScreeningProcess: ${problem}. Expo's MainApplication template has changed; update ` +
      "plugins/withScreeningProcess.js so that the screening process still skips React Native.",
  );
}

function guardMainApplication(source) {
  if (source.includes(GUARD)) return source;

  const guarded = EDITS.reduce((text, { what, find, put }) => {
    if (!find.test(text)) throw mismatch(`cannot find ${what}`);
    return text.replace(find, put);
  }, source);

  // A member that this plugin does not know would run unguarded.
  const members = [...source.matchAll(/^ {2}(?:\w+ )*(?:(?:fun|val|var) (\w+)|(init) )/gm)]
    .map((match) => match[1] ?? match[2])
    .join(", ");
  if (members !== KNOWN_MEMBERS) throw mismatch(`expected ${KNOWN_MEMBERS} but found ${members}`);
  return guarded;
}

module.exports = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = guardMainApplication(mod.modResults.contents);
    return mod;
  });
module.exports.guardMainApplication = guardMainApplication;
