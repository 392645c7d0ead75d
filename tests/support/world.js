import { forgetFaults } from "../../src/api/faults";
import { createMemoryStorage } from "../../src/mock/memoryStorage";
import { serialiseRecord, storageKey } from "../../src/rules/storage/records";

/** What lies behind the libraries that androidLibraries.js replaces. */
export const world = {};

const WRITES =
  /^(setItem|removeItem|publishCopy|removeCopy|markReset|clearJournal|clearRecovery|setRingtone)/;

export const isWrite = (name) => WRITES.test(name);

/** A new process: nothing is queued, and it remembers no fault. */
export function restartProcess() {
  Object.assign(world, { killedAfter: Infinity, exposThread: Promise.resolve() });
  forgetFaults();
}

export function resetWorld({ module, granted }) {
  Object.assign(world, {
    module,
    granted,
    storage: createMemoryStorage(),
    files: new Map(),
    writes: [],
    // A test makes steps fail through the first, and take so many milliseconds through the second.
    fails: () => false,
    takes: {},
    hasAudioFocus: true,
    activityWasDestroyed: false,
    audioMode: {},
    sounds: [],
  });
  restartProcess();
}

const wait = (millis) => new Promise((done) => millis < Infinity && setTimeout(done, millis));

/** Runs one step outside the app, named as in "setItem periods" or "publishCopy". */
export async function step(name, run) {
  if (isWrite(name)) {
    // A killed app never gets any further.
    if (world.writes.length >= world.killedAfter) await new Promise(() => world.onKilled());
    world.writes.push(name);
  }
  if (name in world.takes) await wait(world.takes[name]);
  if (world.fails(name)) throw new Error(`${name} failed`);
  return run();
}

/** The same on Expo's one thread, where it waits for all that came before. */
export function queuedStep(name, run) {
  const result = world.exposThread.then(() => step(name, run));
  world.exposThread = Promise.allSettled([result]);
  return result;
}

/** Lets `count` more writes through. Resolves when the app is killed at the next. */
export function killAfter(count) {
  world.killedAfter = world.writes.length + count;
  return new Promise((resolve) => (world.onKilled = resolve));
}

export const failOn = (...names) => (world.fails = (name) => names.includes(name));

export const storedText = (key) => world.storage.items.get(storageKey(key));
export const storedValue = (key) => JSON.parse(storedText(key)).data;
export const storeText = (key, text) => world.storage.items.set(storageKey(key), text);

/** Leaves storage with no tally, as release 1.1 did. */
export const loseTally = () => world.storage.items.delete(storageKey("recentCalls"));

/** Leaves the stored tally as release 1.2 kept it. */
export function loseTalliedTones() {
  const { unheardTones, ...tally } = storedValue("recentCalls");
  storeText("recentCalls", serialiseRecord("recentCalls", tally));
}

export const eraseStorage = () => world.storage.items.clear();

/**
 * SQLite deletes a database that it finds corrupt, in the middle of whatever step found it. This
 * does so at the storage step numbered `place`, which then `throws` or goes on with a new database.
 * Returns what tells whether it has happened.
 */
export function eraseAtStep(place, throws) {
  let steps = 0;
  world.fails = (name) => {
    if (!/^(get|set|remove)Item/.test(name) || (steps += 1) !== place + 1) return false;
    eraseStorage();
    return throws;
  };
  return () => steps > place;
}
