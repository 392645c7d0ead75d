import { createMemoryStorage } from "../../src/mock/memoryStorage";

/** What lies behind the libraries that androidLibraries.js replaces. */
export const world = {};

const WRITES = /^(setItem|removeItem|publishCopy|removeCopy|clearJournal|setRingtone)/;

export function resetWorld({ module, granted }) {
  Object.assign(world, {
    module,
    granted,
    storage: createMemoryStorage(),
    files: new Map(),
    writes: [],
    // A test makes steps fail through this.
    fails: () => false,
    killedAfter: Infinity,
  });
}

/** Runs one step outside the app, named as in "setItem periods" or "publishCopy". */
export async function step(name, run) {
  if (WRITES.test(name)) {
    // A killed app never gets any further.
    if (world.writes.length >= world.killedAfter) await new Promise(() => world.onKilled());
    world.writes.push(name);
  }
  if (world.fails(name)) throw new Error(`${name} failed`);
  return run();
}

/** Lets `count` more writes through. Resolves when the app is killed at the next. */
export function killAfter(count) {
  world.killedAfter = world.writes.length + count;
  return new Promise((resolve) => (world.onKilled = resolve));
}

export const failOn = (...names) => (world.fails = (name) => names.includes(name));

export const storedText = (key) => world.storage.items.get(`workLine:${key}`);
export const storedValue = (key) => JSON.parse(storedText(key)).data;
export const storeText = (key, text) => world.storage.items.set(`workLine:${key}`, text);
