// Under the Android preset the app's own phone branches run. Only the libraries beneath are replaced.
import { PermissionsAndroid } from "react-native";
import { world } from "./world";

jest.mock("../../modules/call-screening", () => {
  const { ON_EXPOS_THREAD } = require("./exposThread");
  const { queuedStep, step, world } = require("./world");
  const forward = (name) => {
    if (name === "addListener") return world.module.addListener;
    const run = ON_EXPOS_THREAD.includes(name) ? queuedStep : step;
    return (...args) => run(name, () => world.module[name](...args));
  };
  return { __esModule: true, default: new Proxy({}, { get: (_, name) => forward(name) }) };
});

jest.mock("@react-native-async-storage/async-storage", () => {
  const { step, world } = require("./world");
  const { keyOf } = require("./examples");
  const forward = (name) => (key, text) =>
    step(`${name} ${keyOf(key)}`, () => world.storage[name](key, text));
  return Object.fromEntries(
    ["getItem", "setItem", "removeItem"].map((name) => [name, forward(name)]),
  );
});

jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = require("node:crypto");
  const { queuedStep } = require("./world");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: (algorithm, text) =>
      queuedStep("digest", () => createHash(algorithm).update(text).digest("hex")),
    randomUUID: () => randomUUID(),
  };
});

jest.mock("expo-file-system", () => {
  const { world } = require("./world");
  class File {
    constructor(folder, name) {
      this.uri = folder + name;
    }
    get exists() {
      return world.files.has(this.uri);
    }
    create({ overwrite }) {
      if (this.exists && !overwrite) throw new Error("The file exists");
      world.files.set(this.uri, "");
    }
    write(text) {
      world.files.set(this.uri, text);
    }
    delete() {
      if (!world.files.delete(this.uri)) throw new Error("There is no such file");
    }
  }
  return { File, Paths: { cache: "file:///cache/" } };
});

jest.mock("expo-constants", () => ({ expoConfig: require("../../app.json").expo }));

jest.mock("expo-av", () => {
  const { step, world } = require("./world");
  const createAsync = ({ uri }, { shouldPlay, androidImplementation }) =>
    step("loadSound", () => {
      if (uri.startsWith("content://settings/") && androidImplementation !== "MediaPlayer") {
        throw new Error("ExoPlayer cannot open it");
      }
      const loaded = { uri };
      world.sounds.push(loaded);
      const unloadAsync = async () =>
        (world.sounds = world.sounds.filter((each) => each !== loaded));
      // Without the audio focus the load still succeeds. Once its activity has been destroyed, the
      // library takes the app to be in the background for good, and will not ask for the focus.
      const mayPlay = !world.activityWasDestroyed || world.audioMode.staysActiveInBackground;
      return {
        sound: { unloadAsync },
        status: { isLoaded: true, isPlaying: shouldPlay && mayPlay && world.hasAudioFocus },
      };
    });
  return { Audio: { Sound: { createAsync } }, InterruptionModeAndroid: { DuckOthers: 2 } };
});

jest.mock("expo-av/build/ExponentAV", () => ({
  async setAudioMode(mode) {
    if ("playThroughEarpieceAndroid" in mode) throw new Error("This switches the speakerphone");
    require("./world").world.audioMode = mode;
  },
}));

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-notifications/build/NotificationPermissions", () => ({
  requestPermissionsAsync: jest.fn(),
}));
// It settles only when the owner comes back, and then only for two of Android's result codes.
jest.mock("react-native-share", () => ({
  open: jest.fn(() => require("./world").step("share", () => new Promise(() => {}))),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: {
    open: jest.fn(({ minuteInterval }) => {
      if (minuteInterval) throw new Error("This phone's picker lacks the view that steps need");
    }),
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, "check").mockImplementation(async (name) => world.granted(name));
});
