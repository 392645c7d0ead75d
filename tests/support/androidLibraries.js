// Under the Android preset the app's own phone branches run. Only the libraries beneath are replaced.
import { PermissionsAndroid } from "react-native";
import { world } from "./world";

jest.mock("../../modules/call-screening", () => {
  const { step, world } = require("./world");
  const forward = (name) =>
    name === "addListener"
      ? world.module.addListener
      : (...args) => step(name, () => world.module[name](...args));
  return { __esModule: true, default: new Proxy({}, { get: (_, name) => forward(name) }) };
});

jest.mock("@react-native-async-storage/async-storage", () => {
  const { step, world } = require("./world");
  const forward = (name) => (key, text) =>
    step(`${name} ${key.split(":")[1]}`, () => world.storage[name](key, text));
  return Object.fromEntries(
    ["getItem", "setItem", "removeItem"].map((name) => [name, forward(name)]),
  );
});

jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
    randomUUID,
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
jest.mock("expo-av", () => ({ Audio: { Sound: { createAsync: jest.fn() } } }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-notifications/build/NotificationPermissions", () => ({
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, "check").mockImplementation(async (name) => world.granted(name));
});
