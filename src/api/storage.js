import AsyncStorage from "@react-native-async-storage/async-storage";
import { EMPTY, parseRecord, serialiseRecord } from "../rules/records";

const storageKey = (key) => `workLine:${key}`;

const readText = (key) => AsyncStorage.getItem(storageKey(key));

export const removeRecord = (key) => AsyncStorage.removeItem(storageKey(key));

export const writeRecord = async (key, value) =>
  AsyncStorage.setItem(storageKey(key), serialiseRecord(key, value));

// An owner with unreadable app state must not be held in an onboarding that cannot be saved.
const SHOWN_WHEN_UNREADABLE = { ...EMPTY, appState: { ...EMPTY.appState, onboardingDone: true } };

/** Unreadable is not empty: such a key is named in `unreadable`, and its value is only for show. */
export async function readRecords(keys) {
  const texts = {};
  const values = {};
  await Promise.allSettled(
    keys.map(async (key) => {
      texts[key] = await readText(key);
      values[key] = parseRecord(key, texts[key]);
    }),
  );
  // Picking a work line stores the schedule first, even an empty one. So this one was lost.
  if (values.workLine && texts.periods === null) delete values.periods;

  const unreadable = keys.filter((key) => !(key in values));
  for (const key of unreadable) values[key] = SHOWN_WHEN_UNREADABLE[key];
  return { values, unreadable, texts };
}

/** Makes `key` hold `text` again, and resolves to whether it does. */
export async function restoreText(key, text) {
  try {
    await (text === null ? removeRecord(key) : AsyncStorage.setItem(storageKey(key), text));
    return true;
  } catch {
    // The write that is being undone may never have landed.
    return readText(key).then(
      (held) => held === text,
      () => false,
    );
  }
}
