import fs from "node:fs";
import { MODULE_SOURCES, buildJvm } from "../../scripts/lib/jvmBuild";
import { filesIn } from "../../scripts/lib/project";
import { createStandInModule } from "../../src/mock/standInModule";
import { autolinking, compileKotlin, scratchFolder } from "../support/androidBuild";
import { ON_EXPOS_THREAD } from "../support/exposThread";

const folder = scratchFolder();
const textOf = (place) =>
  filesIn(place)
    .map((file) => fs.readFileSync(file, "utf8"))
    .join("\n");

let lines;
const printed = (kind) =>
  lines.filter((line) => line.startsWith(`${kind} `)).map((line) => line.slice(kind.length + 1));

beforeAll(async () => {
  const sources = [
    `${MODULE_SOURCES}/CallScreeningModule.kt`,
    "tests/kotlin/expo",
    "tests/kotlin/DriveModule.kt",
  ];
  const start = await compileKotlin(sources, folder, [await buildJvm()]);
  lines = await start("DriveModuleKt", folder);
});

test("autolinking finds the module, and leaves out the install-referrer library", async () => {
  const { modules } = await autolinking("resolve");
  const ours = modules.find(({ packageName }) => packageName === "call-screening");
  expect(ours.projects[0].modules).toEqual(["app.workline.screening.CallScreeningModule"]);
  expect(modules.map(({ packageName }) => packageName)).not.toContain("expo-application");
});

test("JavaScript, Kotlin and the stand-in have the same functions", () => {
  const { addListener, ...standIn } = createStandInModule(null);
  const inKotlin = printed("function").sort();
  expect(
    Object.entries(standIn)
      .map(([name, { length }]) => `${name}/${length}`)
      .sort(),
  ).toEqual(inKotlin);

  const called = new Set(textOf("src").match(/(?<=\bCallScreening\.)\w+(?=\()/g));
  expect([...called].sort()).toEqual(
    [addListener.name, ...inKotlin.map((each) => each.split("/")[0])].sort(),
  );
  expect(textOf("modules/call-screening/index.js")).toContain(`Module("${printed("name")}")`);
});

test("the Kotlin file forwards calls, results and events", () => {
  expect(printed("resolved")).toEqual([
    "publishCopy kotlin.Unit",
    "readCopy {version=1}",
    "removeCopy kotlin.Unit",
    "readCopy null",
    "readEmergencyDialling null",
    "setRingtone kotlin.Unit",
    "requestScreeningRole true",
  ]);
  expect(printed("events")).toEqual(["[onChange, onChange] 0"]);
});

test("only the calls that touch nothing but our own files share Expo's one thread", () => {
  expect(printed("queued")).toEqual(ON_EXPOS_THREAD);
});

test("the native side sets no alarm, job or foreground service", () => {
  expect(textOf(MODULE_SOURCES)).not.toMatch(
    /AlarmManager|JobScheduler|WorkManager|startForeground|java\.util\.Timer\b|Scheduled\w*Executor/,
  );
});
