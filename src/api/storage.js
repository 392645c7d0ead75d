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

/**
 * Resolves to whether the write succeeded. Rejects a value of the wrong shape, which is a bug in
 * the app and not a full disk.
 */
export const writeRecord = async (key, value) =>
  succeeds(`writing ${key}`, writeText(key, serialiseRecord(key, value)));

// A reload mostly finds the same text as before, so each parsed value is kept. That saves checking
// 500 calls again, and the unchanged value saves the screens a redraw.
const lastParsed = new Map();

function parseOnce(key, text) {
  if (lastParsed.get(key)?.text !== text)
    lastParsed.set(key, { text, value: parseRecord(key, text) });
  return lastParsed.get(key).value;
}

/**
 * Resolves to the `values` of `keys` and their stored `texts`, where null means absent. A key that
 * cannot be read is listed in `unreadable`. Its value is then a default for the screens, and must
 * never be stored.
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

/** Undoes a write by putting `text` back under `key`. Resolves to whether the key now holds it. */
export async function restoreText(key, text) {
  const undo = text === null ? removeRecord(key) : writeText(key, text);
  if (await succeeds(`undoing ${key}`, undo)) return true;
  // The undo failed. That does no harm if the original write failed too.
  return (await orElse(`reading ${key}`, readText(key))) === text;
}
