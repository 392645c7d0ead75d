import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { inProject, run } from "../../scripts/lib/project";

/** A folder for the test file, removed when it is done. */
export function scratchFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "work-line-"));
  afterAll(() => fs.rmSync(folder, { recursive: true }));
  return folder;
}

export async function autolinking(command) {
  const cli = inProject("node_modules/expo-modules-autolinking/bin/expo-modules-autolinking.js");
  return JSON.parse(await run(process.execPath, [cli, command, "--platform", "android", "--json"]));
}

/** Compiles Kotlin into `out`, and returns what runs a main class from it. */
export async function compileKotlin(sources, out, classes = []) {
  const jar = (name) => inProject("node_modules/kotlin-compiler/lib", `${name}.jar`);
  const classPath = [...classes, jar("kotlin-stdlib")].join(path.delimiter);
  await run("java", [
    ...["-cp", jar("kotlin-compiler"), "org.jetbrains.kotlin.cli.jvm.K2JVMCompiler"],
    ...["-no-stdlib", "-no-reflect", "-cp", classPath, "-d", out, ...sources],
  ]);
  return async (...args) =>
    (await run("java", ["-cp", out + path.delimiter + classPath, ...args])).match(/.+/g) ?? [];
}
