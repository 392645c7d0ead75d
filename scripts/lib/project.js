import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

export const ROOT = path.join(__dirname, "../..");

export const inProject = (...parts) => path.join(ROOT, ...parts);

/** Every file at or under the given places. */
export function filesIn(...places) {
  return places.flatMap((place) => {
    const full = path.resolve(ROOT, place);
    if (!fs.statSync(full).isDirectory()) return [full];
    return filesIn(...fs.readdirSync(full).map((name) => path.join(full, name)));
  });
}

/** Runs a program to its end and returns its stdout. A failure carries all that it printed. */
export async function run(program, args, options) {
  try {
    const settings = { cwd: ROOT, maxBuffer: Infinity, ...options };
    return (await promisify(execFile)(program, args, settings)).stdout;
  } catch (error) {
    throw new Error(`${program} failed:\n${error.stdout}${error.stderr || error.message}`);
  }
}

export function expo(args, cwd = ROOT) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  // Under Jest this is "test", which would change how Babel builds the app.
  delete env.NODE_ENV;
  return run(process.execPath, [inProject("node_modules/expo/bin/cli"), ...args], { cwd, env });
}

/** Returns `build/<name>`, which `build` fills anew whenever one of `inputs` has changed. */
export async function cachedBuild(name, inputs, build) {
  const hash = createHash("sha256");
  for (const file of filesIn(...inputs)) hash.update(file).update(fs.readFileSync(file));
  const wanted = hash.digest("hex");

  const folder = inProject("build", name);
  const stamp = `${folder}.stamp`;
  const isFresh = [folder, stamp].every(fs.existsSync) && fs.readFileSync(stamp, "utf8") === wanted;
  if (isFresh) return folder;

  // Built aside, so that a command running alongside never sees half a build.
  const draft = `${folder}.${process.pid}`;
  fs.mkdirSync(draft, { recursive: true });
  try {
    await build(draft);
    fs.rmSync(folder, { recursive: true, force: true });
    fs.renameSync(draft, folder);
    fs.writeFileSync(stamp, wanted);
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
  }
  return folder;
}
