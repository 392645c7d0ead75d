import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import readline from "node:readline";
import { buildJvm } from "../../scripts/lib/jvmBuild";
import { mergeJournal, withinLimit } from "../../src/rules/activity/activity";

export const CALLER = "tel:+12025550142";

/** `{ sims: [{ slotIndex: 0 }] }` becomes `[["sims.0.slotIndex", "0"]]`. Nulls are left out. */
export function flatten(values, prefix = "") {
  return Object.entries(values).flatMap(([name, value]) => {
    if (value === null || value === undefined) return [];
    if (typeof value === "object") return flatten(value, `${prefix}${name}.`);
    return [[prefix + name, String(value)]];
  });
}

function connect(child) {
  const waiting = [];
  readline.createInterface({ input: child.stdout }).on("line", (line) => {
    const { value, error } = JSON.parse(line);
    const { resolve, reject } = waiting.shift();
    if (error) reject(new Error(error));
    else resolve(value);
  });
  child.on("close", () => waiting.forEach(({ reject }) => reject(new Error("The JVM ended."))));
  return (op, values = {}) =>
    new Promise((resolve, reject) => {
      waiting.push({ resolve, reject });
      child.stdin.write(`${new URLSearchParams(flatten({ ...values, op }))}\n`);
    });
}

/**
 * The shipping native code in a JVM of its own. `storage` shares another phone's files, and
 * `fileBlocks` caps the size of any file, as a full disk does.
 */
export async function startJvmPhone({ storage: shared, fileBlocks } = {}) {
  const storage = shared ?? fs.mkdtempSync(path.join(os.tmpdir(), "work-line-"));
  const java = ["java", "-XX:-UsePerfData", "-cp", await buildJvm(), "harness.Harness"];
  const [program, ...args] =
    fileBlocks !== undefined
      ? ["sh", "-c", `ulimit -f ${fileBlocks} && exec "$@"`, "sh", ...java]
      : java;
  const child = spawn(program, args, { stdio: ["pipe", "pipe", "inherit"] });
  const send = connect(child);

  const phone = {
    storage,
    send,
    copyFile: path.join(storage, "copy.properties"),
    journalFile: path.join(storage, "journal.jsonl"),

    /** Replaces what is true of the phone. tests/jvm/fakes shows which facts are read. */
    setFacts: (facts) => send("facts", { timeZone: "Europe/Berlin", now: 0, storage, ...facts }),

    /** Calls a function of the module, as JavaScript would. */
    call: (name, ...args) => send("module", { name, args }),

    async wipe() {
      for (const name of fs.readdirSync(storage)) {
        fs.rmSync(path.join(storage, name), { recursive: true });
      }
      await send("wipe");
      await phone.setFacts({});
    },

    activity: async () => withinLimit(mergeJournal([], await phone.call("readJournal"))),

    /** Screens one call to its end, and returns every answer that the system was given. */
    async ring({ direction = "incoming", handle = CALLER } = {}) {
      await send("ring", { direction, handle });
      return (await send("settle"))[0];
    },

    async stop() {
      child.kill("SIGKILL");
      await once(child, "close");
      if (!shared) fs.rmSync(storage, { recursive: true });
    },
  };
  await phone.setFacts({});
  return phone;
}
