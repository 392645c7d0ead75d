import fs from "node:fs";
import path from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";
import { guardMainApplication } from "../../plugins/withScreeningProcess";
import { expo, inProject, run } from "../../scripts/lib/project";
import { COLORS } from "../../src/assets/theme/colors";
import { TYPE } from "../../src/assets/theme/fonts";
import { autolinking, compileKotlin, scratchFolder } from "../support/androidBuild";

const project = scratchFolder();
const generated = (file) => path.join(project, "android", file);
const MAIN_APPLICATION = generated("app/src/main/java/app/workline/MainApplication.kt");

const prebuild = () => expo(["prebuild", "--platform", "android", "--no-install"], project);

const android = (names) => names.map((name) => `android.permission.${name}`);

const ALLOWED_PERMISSIONS = android([
  "POST_NOTIFICATIONS",
  "READ_CONTACTS",
  "READ_PHONE_NUMBERS",
  "READ_PHONE_STATE",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
]);

const readManifest = async (file) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
const nameOf = (node) => node.$["android:name"];
const permissions = (manifest) => [
  ...(manifest["uses-permission"] ?? []),
  ...(manifest["uses-permission-sdk-23"] ?? []),
];
const components = (manifest) =>
  ["service", "receiver", "provider"].flatMap((kind) => manifest.application?.[0][kind] ?? []);

let app;
let release;
let libraries;

/** Each autolinked library's own manifest, by package name. */
async function readLibraries() {
  const [{ modules }, { dependencies }] = await Promise.all(
    ["resolve", "react-native-config"].map(autolinking),
  );
  const folders = [
    ...modules.flatMap(({ packageName, projects }) =>
      projects.map(({ sourceDir }) => [packageName, sourceDir]),
    ),
    ...Object.values(dependencies).map(({ name, platforms }) => [
      name,
      platforms.android.sourceDir,
    ]),
    ["react-native", inProject("node_modules/react-native/ReactAndroid")],
  ];
  const found = new Map();
  for (const [name, folder] of folders) {
    const file = path.join(folder, "src/main/AndroidManifest.xml");
    if (fs.existsSync(file))
      found.set(name, (await XML.readXMLAsync({ path: file })).manifest || {});
  }
  return found;
}

beforeAll(async () => {
  for (const name of ["app.json", "package.json", "plugins", "modules", "src/assets"]) {
    fs.cpSync(inProject(name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(inProject("node_modules"), path.join(project, "node_modules"));
  await prebuild();
  app = await readManifest(generated("app/src/main/AndroidManifest.xml"));
  release = await readManifest(generated("app/src/release/AndroidManifest.xml"));
  libraries = await readLibraries();
});

test.each(["package.json", "app.json"])("prebuild leaves %s as it is", (name) => {
  expect(fs.readFileSync(path.join(project, name), "utf8")).toBe(
    fs.readFileSync(inProject(name), "utf8"),
  );
});

const removed = (nodes) => nodes.filter((node) => node.$["tools:node"] === "remove").map(nameOf);

test("the service and receivers are declared as Android needs, in their own process", () => {
  const declared = components(libraries.get("call-screening")).map((node) => ({
    ...node.$,
    actions: node["intent-filter"]?.flatMap((filter) => filter.action.map(nameOf)),
  }));
  const component = (name, exported, more) => ({
    "android:name": `app.workline.screening.${name}`,
    "android:process": ":screening",
    "android:exported": String(exported),
    ...more,
  });
  const intents = (...names) => names.map((name) => `android.intent.action.${name}`);
  expect(declared).toEqual([
    component("ScreeningService", true, {
      "android:directBootAware": "true",
      "android:permission": "android.permission.BIND_SCREENING_SERVICE",
      actions: ["android.telecom.CallScreeningService"],
    }),
    component("RecoveryReceiver", true, {
      "android:directBootAware": "true",
      actions: intents("LOCKED_BOOT_COMPLETED", "BOOT_COMPLETED", "MY_PACKAGE_REPLACED"),
    }),
    component("CallStateReceiver", true, { actions: intents("PHONE_STATE") }),
    component("tone.SilenceReceiver", false),
  ]);
});

test("the release build keeps only the permissions that we allow", () => {
  expect([...libraries.keys()]).toEqual(
    expect.arrayContaining(["expo-av", "expo-notifications", "react-native-share"]),
  );
  const asked = [app, ...libraries.values()].flatMap(permissions).map(nameOf);
  const kept = asked.filter((name) => !removed(permissions(release)).includes(name));
  expect([...new Set(kept)].sort()).toEqual(ALLOWED_PERMISSIONS);
});

test("the network, microphone and storage are removed from the release build alone", () => {
  const unwanted = android([
    "INTERNET",
    "RECORD_AUDIO",
    "MODIFY_AUDIO_SETTINGS",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
  ]);
  expect(removed(permissions(release))).toEqual(expect.arrayContaining(unwanted));
  expect(removed(permissions(app))).toEqual([]);
});

test("of the libraries' components the release build keeps two file providers, and no Firebase", () => {
  const gone = removed(components(release));
  const theirs = [...libraries]
    .filter(([name]) => name !== "call-screening")
    .flatMap(([, manifest]) => components(manifest).map(nameOf));
  const kept = theirs.filter((name) => !gone.some((fullName) => fullName.endsWith(name)));
  expect(kept.sort()).toEqual([".FileSystemFileProvider", ".RNShareFileProvider"]);
  expect(gone).toEqual(
    expect.arrayContaining([
      "com.google.firebase.provider.FirebaseInitProvider",
      "com.google.firebase.iid.FirebaseInstanceIdReceiver",
    ]),
  );
});

test("release lint is told to pass over each removed component", () => {
  const ignored = new Set(components(release).map((node) => node.$["tools:ignore"]));
  expect([...ignored]).toEqual(["Instantiatable,MissingClass"]);
});

test("there is no development client, URL scheme or mirroring", async () => {
  const { modules } = await autolinking("resolve");
  expect(modules.filter(({ packageName }) => packageName.startsWith("expo-dev"))).toEqual([]);
  const [{ $, activity }] = app.application;
  expect(activity.flatMap((each) => each["intent-filter"]).filter((filter) => filter.data)).toEqual(
    [],
  );
  expect($["android:supportsRtl"]).toBe("false");
});

test("each font that the theme names is built in, and no other", () => {
  const named = new Set(Object.values(TYPE).map(({ fontFamily }) => `${fontFamily}.ttf`));
  expect(fs.readdirSync(generated("app/src/main/assets/fonts")).sort()).toEqual([...named].sort());
});

test("nothing is backed up or transferred to a new phone", async () => {
  expect(app.application[0].$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
  const rules = await XML.readXMLAsync({
    path: generated("app/src/main/res/xml/data_extraction_rules.xml"),
  });
  for (const way of ["cloud-backup", "device-transfer"]) {
    const domains = rules["data-extraction-rules"][way][0].exclude.map((rule) => rule.$.domain);
    expect(domains).toEqual(
      expect.arrayContaining(["root", "file", "database", "device_root", "device_file"]),
    );
  }
});

test("it needs Android 12, and has its own icon and splash screen", () => {
  expect(fs.readFileSync(generated("gradle.properties"), "utf8")).toMatch(
    /^android\.minSdkVersion=31$/m,
  );
  const resources = fs.readdirSync(generated("app/src/main/res"), { recursive: true }).join();
  expect(resources).toMatch(/ic_launcher_monochrome/);
  expect(fs.readFileSync(generated("app/src/main/res/values/colors.xml"), "utf8")).toMatch(
    /splashscreen_background">#C2410C/,
  );
});

test("Gradle has the Metaspace that release lint needs", () => {
  expect(
    fs.readFileSync(generated("gradle.properties"), "utf8").match(/^org\.gradle\.jvmargs=.*/gm),
  ).toEqual(["org.gradle.jvmargs=-Xmx2048m -XX:MaxMetaspaceSize=1024m"]);
});

test("unfolding the phone does not make the activity again, however often prebuild runs", async () => {
  await prebuild();
  const { application } = await readManifest(generated("app/src/main/AndroidManifest.xml"));
  const [activity] = application[0].activity;
  expect(activity.$["android:configChanges"].split("|").sort()).toEqual([
    "keyboard",
    "keyboardHidden",
    "orientation",
    "screenLayout",
    "screenSize",
    "smallestScreenSize",
    "uiMode",
  ]);
});

test("the window and Android's pickers are light in dark mode too, with our accent", async () => {
  const read = (name) => fs.readFileSync(generated(`app/src/main/res/values/${name}.xml`), "utf8");
  const themeColour = (item) => {
    const name = new RegExp(`<item name="${item}">@color/(\\w+)<`).exec(read("styles"))?.[1];
    return new RegExp(`<color name="${name}">(#\\w+)<`).exec(read("colors"))?.[1];
  };
  expect(read("strings")).toMatch(/expo_system_ui_user_interface_style"[^>]*>light</);
  expect(["android:windowBackground", "colorAccent"].map(themeColour)).toEqual([
    COLORS.page,
    COLORS.orangeDark,
  ]);
  // It is this module that applies the style above.
  const { modules } = await autolinking("resolve");
  expect(modules.map(({ packageName }) => packageName)).toContain("expo-system-ui");
});

test.each([
  ["is not darkened by force", { forceDarkAllowed: "false" }],
  [
    "has the first screen's status bar, with dark icons on the header",
    { windowLightStatusBar: "true", statusBarColor: "@android:color/transparent" },
  ],
])("the theme %s", async (_, items) => {
  const { getAppThemeGroup, getStylesGroupAsObject } = AndroidConfig.Styles;
  const styles = await XML.readXMLAsync({ path: generated("app/src/main/res/values/styles.xml") });
  const theme = getStylesGroupAsObject(styles, getAppThemeGroup());
  for (const [name, value] of Object.entries(items)) expect(theme[`android:${name}`]).toBe(value);
});

describe("MainApplication", () => {
  const template = () =>
    run("tar", [
      "-xzOf",
      "node_modules/expo/template.tgz",
      "package/android/app/src/main/java/com/helloworld/MainApplication.kt",
    ]);

  test("loads React Native in the app's process, and nothing of it in the screening process", async () => {
    const source = path.join(project, "MainApplication.kt");
    fs.writeFileSync(source, fs.readFileSync(MAIN_APPLICATION, "utf8").replace(/^import .*/gm, ""));
    const start = await compileKotlin(
      [source, "tests/kotlin/template"],
      path.join(project, "classes"),
    );
    const loadedIn = (process) => start("app.workline.DriveApplicationKt", process);
    expect(await loadedIn("app.workline")).toEqual([
      "entry point",
      "load",
      "create",
      "change",
      "host",
    ]);
    expect(await loadedIn("app.workline:screening")).toEqual([]);
  });

  test("is guarded once, however often prebuild runs", async () => {
    const guarded = guardMainApplication(await template());
    expect(guardMainApplication(guarded)).toBe(guarded);
  });

  test.each([
    ["ReactApplication {", "ReactApplication, Other {"],
    ["= ReactNativeHostWrapper(", "= AnotherWrapper("],
    ["    super.onCreate()", "    warmUp()\n    super.onCreate()"],
    ["super.onConfigurationChanged(newConfig)", ""],
    ["  override fun onCreate", "  val eager = load()\n\n  override fun onCreate"],
    ["  override fun onCreate", "  init { load() }\n\n  override fun onCreate"],
  ])("fails loudly when the template changes at %j", async (from, to) => {
    const changed = (await template()).replace(from, to);
    expect(() => guardMainApplication(changed)).toThrow("template has changed");
  });
});
