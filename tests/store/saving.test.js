import { selectShifts } from "../../src/redux/selectors";
import { clearActivity, finishOnboarding, resetApp } from "../../src/redux/thunks/appData";
import { createReport } from "../../src/redux/thunks/report";
import { clearTone } from "../../src/redux/thunks/ringtones";
import { changeHours } from "../../src/redux/thunks/hours";
import { confirmOverride } from "../../src/redux/thunks/overrides";
import { chooseWorkSim } from "../../src/redux/thunks/workLine";
import { copyDayChange } from "../../src/rules/schedule/changes";
import { appOnJvm } from "../support/appOnJvm";
import { WORK_LINE, count, hours } from "../support/examples";
import { receiver } from "../support/withJvm";
import { failOn, killAfter, storedText, storedValue, world } from "../support/world";

const app = appOnJvm();

const shifts = () => selectShifts(app.state());
const copyDayTo = (source, targets) => changeHours(copyDayChange(shifts(), source, targets));
const deletion = (shift) => changeHours({ remove: [shift], add: [] });

const saveEvening = () => changeHours(hours([1], "17:00", "20:00"));

// Each of the first three opens a line that is closed.
const SAVES = {
  periods: saveEvening,
  overrides: () => confirmOverride({ mode: "open", endKind: "manual", endsAt: null }),
  workLine: () => chooseWorkSim({ ...WORK_LINE, subscriptionId: 1 }),
  ringtones: () => clearTone("work"),
  report: createReport,
  appState: finishOnboarding,
};

async function expectHomeAndService(answer) {
  expect(await app.ring()).toBe(answer);
  expect(app.home().open).toBe(answer !== "reject");
}

beforeEach(() => app.setUp());

test("a save goes to storage, then the copy, and only then the screen", async () => {
  const shown = [];
  world.fails = (name) => name === "publishCopy" && void shown.push(app.values().periods.length);
  await app.run(SAVES.periods());
  expect(world.writes).toEqual(["setItem periods", "publishCopy"]);
  expect(shown).toEqual([1]);
  await expectHomeAndService("allow");
});

test("a resume that finds nothing new stores nothing", async () => {
  await app.change({ now: app.facts().now + 60_000 });
  await app.resume();
  expect(world.writes.filter((name) => name.startsWith("setItem"))).toEqual([]);
});

test("saves asked for at once are made one at a time, each checked against the last", async () => {
  const saves = [saveEvening(), saveEvening(), copyDayTo(1, [2, 3])];
  const results = await Promise.allSettled(saves.map(app.run));
  expect(results.map(({ reason }) => reason?.message)).toEqual([
    undefined,
    "Overlaps 17:00–20:00 on Monday",
    undefined,
  ]);
  expect(storedValue("periods")).toHaveLength(4);
});

describe("the previous value stays, with a message,", () => {
  async function expectNothingChanged(key, failing) {
    await app.outcome();
    const before = { text: storedText(key), value: app.values()[key] };
    failOn(failing);
    await expect(app.run(SAVES[key]())).rejects.toThrow("nothing was changed");
    expect({ text: storedText(key), value: app.values()[key] }).toEqual(before);
    expect(app.health("storage").state).toBe("warn");
    await expectHomeAndService("reject");
  }

  test.each(Object.keys(SAVES))("when %s fails on write", (key) =>
    expectNothingChanged(key, `setItem ${key}`),
  );

  test.each(["periods", "overrides", "workLine", "ringtones"])(
    "when %s cannot reach the copy",
    (key) => expectNothingChanged(key, "publishCopy"),
  );
});

test.each(["health", "activity", "appState"])(
  "when %s fails on write at a resume, Health warns and nothing is lost",
  async (key) => {
    // The same hours under another name, which gives app state something to write.
    await app.change({ timeZone: "Europe/Paris" });
    failOn(`setItem ${key}`);
    expect(await app.outcome()).toBe("reject scheduleClosed");
    expect(app.health("storage").detail).toContain("refused a write");
    failOn();
    await app.resume();
    expect(storedValue("activity")).toHaveLength(1);
    expect(app.health("storage")).toBeUndefined();
  },
);

test("when going back fails too, the copy is removed and Home shows Fail-safe", async () => {
  world.fails = (name) => world.writes.length > 1 && /^(setItem|publishCopy)/.test(name);
  await expect(app.run(changeHours(hours([2], "09:00", "17:00")))).rejects.toThrow("or undo");
  expect(await app.jvm.call("readCopy")).toBeNull();
  expect(app.home()).toMatchObject({ source: "failSafe", cause: "notPublished" });
  await expectHomeAndService("allow");

  failOn();
  await app.resume();
  await expectHomeAndService("reject");
});

describe("a copy that is out of date and cannot be replaced", () => {
  beforeEach(async () => {
    await Promise.race([killAfter(1), app.run(SAVES.periods())]);
  });

  test("is removed", async () => {
    failOn("publishCopy");
    await app.start();
    await expectHomeAndService("allow");
    expect(app.home().cause).toBe("notPublished");
  });

  test("is what Home reports, with a warning, when it cannot be removed either", async () => {
    failOn("publishCopy", "removeCopy");
    await app.start();
    await expectHomeAndService("reject");
    expect(app.health("storage").detail).toContain("did not reach");
  });
});

describe("killed between each two steps", () => {
  async function afterEachStep(thunk, check) {
    await app.run(thunk());
    for (const done of count(world.writes.length)) {
      await app.install();
      await app.setUp();
      await Promise.race([killAfter(done), app.run(thunk())]);
      await check(done);
    }
  }

  test.each(["periods", "overrides", "workLine"])(
    "of saving %s, the app comes back with the old or the new",
    (key) =>
      afterEachStep(SAVES[key], async () => {
        // Until the copy is written nothing is shown as saved, and the service follows the old.
        await expectHomeAndService("reject");
        const isNew = world.writes.includes(`setItem ${key}`);
        await app.start();
        expect(app.state().saved.unreadable).toEqual([]);
        expect(await app.ring()).toBe(isNew ? "allow" : "reject");
        expect(await app.ring(app.values().workLine.subscriptionId)).toBe(
          app.home().open ? "allow" : "reject",
        );
      }),
  );
});

test("a reset clears the copy first, then the journal, restart time, storage, report file and tones", async () => {
  await app.jvm.send("broadcast", {
    receiver: receiver("RecoveryReceiver"),
    action: "android.intent.action.BOOT_COMPLETED",
  });
  await app.resume();
  await app.jvm.call("setRingtone", "work", "content://tones/1");
  world.files.set("file:///cache/work-line-report.txt", "report");
  await app.ring();
  await app.run(finishOnboarding());
  world.writes = [];
  await app.run(resetApp());

  expect(world.writes.slice(0, 4)).toEqual([
    "markReset",
    "clearJournal",
    "clearRecovery",
    "removeItem workLine",
  ]);
  expect(app.values()).toMatchObject({
    workLine: null,
    periods: [],
    activity: [],
    appState: { onboardingDone: false, lastBootRecoveryAt: null },
  });
  expect(app.health("bootRecovery").detail).toBe("No restart or update yet.");
  expect(world.files.size).toBe(0);
  expect(await app.jvm.send("channels")).toEqual([]);
  expect(await app.outcome()).toBe("allow unknownSim");
});

test("a reset that cannot take the copy away says so and deletes nothing", async () => {
  failOn("markReset");
  await expect(app.run(resetApp())).rejects.toThrow("did not finish");
  expect(app.values().periods).toHaveLength(1);
  await expectHomeAndService("reject");
});

test("cleared activity does not come back from the journal", async () => {
  await app.outcome();
  await app.ring();
  await app.run(clearActivity());
  await app.start();
  expect(app.values().activity).toEqual([]);
});

test("a journal that was read before clearing is not merged after it", async () => {
  await app.ring();
  world.takes.isBatteryExempt = 1000;
  const slowReload = app.resume();
  delete world.takes.isBatteryExempt;
  await app.run(clearActivity());
  jest.advanceTimersByTime(1000);
  await slowReload;
  expect(app.values().activity).toEqual([]);
});

describe("clearing activity", () => {
  test("deletes the report, which lists the calls too, and works on a full store", async () => {
    await app.ring();
    await app.run(createReport());
    world.files.set("file:///cache/work-line-report.txt", "report");
    world.fails = (name) => name.startsWith("setItem");
    await app.run(clearActivity());
    expect(app.values()).toMatchObject({ activity: [], report: null });
    expect([...world.storage.items.values(), ...world.files.values()].join()).not.toMatch(
      /•••|report/,
    );
  });

  test("that fails says so, and keeps calls that only the journal holds", async () => {
    world.fails = (name) => name.endsWith("Item activity") && !name.startsWith("get");
    await app.outcome();
    await expect(app.run(clearActivity())).rejects.toThrow("did not finish");
    expect(app.values().activity).toHaveLength(1);
  });
});

describe("no line is left with no hours, unasked, by", () => {
  async function expectSecondRefused(...thunks) {
    const [, second] = await Promise.allSettled(thunks.map(app.run));
    expect(second.reason.message).toContain("no hours");
  }

  test("a SIM pick queued behind a reset", async () => {
    await expectSecondRefused(resetApp(), chooseWorkSim(WORK_LINE));
    await expectHomeAndService("allow");
  });

  test("the second of two deletions", async () => {
    await app.run(saveEvening());
    await expectSecondRefused(...shifts().map(deletion));
    expect(storedValue("periods")).toHaveLength(1);
  });
});

test.each([
  ["a copy", () => copyDayTo(1, [2])],
  ["a deletion", () => deletion(shifts()[0])],
  ["an edit", () => changeHours({ ...hours([1], "08:00", "16:00"), remove: [shifts()[0]] })],
])("%s of hours that went while it waited is refused", async (_, stale) => {
  await app.run(changeHours(hours([2], "10:00", "11:00")));
  const [, second] = await Promise.allSettled([deletion(shifts()[0]), stale()].map(app.run));
  expect(second.reason.message).toContain("changed or deleted");
  expect(storedValue("periods")).toMatchObject([{ weekday: 2, startMinute: 600 }]);
});
