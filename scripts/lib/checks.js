import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { ROOT, inProject } from "./project";

const ACCEPTANCE_CHECKS = 12;
const ALSO_NATIVE = [3, 4, 5, 7, 8, 9, 10];

/** Runs a tool from node_modules, and returns it as one result. */
export function runTool(name, args) {
  const { status, error } = spawnSync(inProject("node_modules/.bin", name), args, {
    cwd: ROOT,
    stdio: "inherit",
  });
  if (error) console.error(`${name} could not start: ${error.message}`);
  return { title: name, passed: status === 0 };
}

/** One result a test. A skipped test, or a file that does not load, is a failure. */
export function runJest(args, { allowSkipped } = {}) {
  const file = inProject("build", `jest-${process.pid}.json`);
  fs.mkdirSync(inProject("build"), { recursive: true });
  const jest = runTool("jest", ["--json", "--outputFile", file, ...args]);
  if (!fs.existsSync(file)) return [{ ...jest, passed: false }];

  const { testResults } = JSON.parse(fs.readFileSync(file, "utf8"));
  fs.rmSync(file);
  const results = testResults.flatMap(({ name, assertionResults }) =>
    assertionResults
      .filter(({ status }) => !(allowSkipped && status === "pending"))
      .map(({ title, status }) => ({
        title,
        passed: status === "passed",
        inBrowser: name.includes("/tests/browser/"),
      })),
  );
  return jest.passed || results.some(({ passed }) => !passed) ? results : [...results, jest];
}

/** Prints each of the spec's checks. Returns a failure for each that lacks a test it must have. */
export function reportAcceptance(results) {
  const missing = [];
  for (let number = 1; number <= ACCEPTANCE_CHECKS; number += 1) {
    const title = `acceptance ${number}`;
    const tests = results.filter((result) => result.title.startsWith(`${title}:`));
    const covered =
      tests.some(({ inBrowser }) => inBrowser) &&
      (!ALSO_NATIVE.includes(number) || tests.some(({ inBrowser }) => !inBrowser));
    if (!covered) missing.push({ title, passed: false });
    console.log(`${title} ${covered && tests.every(({ passed }) => passed) ? "passed" : "failed"}`);
  }
  return missing;
}

export function reportTotals(results) {
  const failed = results.filter(({ passed }) => !passed);
  for (const { title } of failed) console.log(`Failed: ${title}`);
  console.log(`${results.length - failed.length} passed, ${failed.length} failed`);
  process.exitCode = failed.length > 0 ? 1 : 0;
}
