import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  SHOWN_WHEN_UNREADABLE,
  parseRecord,
  serialiseRecord,
  storageKey,
} from "../rules/storage/records";
import { noteFault, orElse, succeeds } from "./faults";
import { DISK_LIMIT_MS, limited } from "./limit";

const readText = (key) => limited(AsyncStorage.getItem(storageKey(key)), DISK_LIMIT_MS);

export const removeRecord = (key) =>
  limited(AsyncStorage.removeItem(storageKey(key)), DISK_LIMIT_MS);

const writeText = (key, text) =>
  limited(AsyncStorage.setItem(storageKey(key), text), DISK_LIMIT_MS);

/** Resolves to whether the phone took it. A value of the wrong shape is our own fault, and rejects. */
export const writeRecord = async (key, value) =>
  succeeds(`writing ${key}`, writeText(key, serialiseRecord(key, value)));

// A reload mostly finds the same text. Checking 500 calls again is its slowest step, and the same
// value spares the screens a redraw.
const lastParsed = new Map();

function parseOnce(key, text) {
  if (lastParsed.get(key)?.text !== text)
    lastParsed.set(key, { text, value: parseRecord(key, text) });
  return lastParsed.get(key).value;
}

/**
 * Unreadable is not empty: such a key is named in `unreadable`, and its value is only for show.
 * `texts` is what each key holds, null for an absent one.
 */
export async function readRecords(keys) {
  const texts = {};
  const values = {};
  await Promise.all(
    keys.map(async (key) => {
      try {
        texts[key] = await readText(key);
        values[key] = parseOnce(key, texts[key]);
      } catch (fault) {
        noteFault(`reading ${key}`, fault);
      }
    }),
  );
  const unreadable = keys.filter((key) => !(key in values));
  for (const key of unreadable) values[key] = SHOWN_WHEN_UNREADABLE[key];
  return { values, unreadable, texts };
}

/** Makes `key` hold `text` again, and resolves to whether it does. */
export async function restoreText(key, text) {
  const undo = text === null ? removeRecord(key) : writeText(key, text);
  if (await succeeds(`undoing ${key}`, undo)) return true;
  // The write that is being undone may never have landed.
  return (await orElse(`reading ${key}`, readText(key))) === text;
}
