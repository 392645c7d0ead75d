import fs from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { crc32 } from "node:zlib";
import { PRIVATE_CALL, WORK_LINE, WORK_TONE, copyWith, count, period } from "../support/examples";
import { startJvmPhone } from "../support/jvmPhone";
import { CLOSED_HOURS, OPEN_HOURS, install, screened, withJvm } from "../support/withJvm";

const jvm = withJvm();

const ERROR = "allow failSafeAllowed/error";
const REJECTED = "reject rejected/scheduleClosed";

describe("a damaged copy lets the call ring", () => {
  async function expectErrorForEach(variantsOf) {
    await install(jvm);
    const whole = fs.readFileSync(jvm.copyFile);
    expect(await screened(jvm, CLOSED_HOURS)).toBe(REJECTED);
    for (const bytes of variantsOf(whole)) {
      fs.writeFileSync(jvm.copyFile, bytes);
      await jvm.call("clearJournal");
      // A work call in hours and a private call are what damage could turn into a wrong reject.
      expect(await screened(jvm, OPEN_HOURS)).toBe(ERROR);
      expect(await screened(jvm, { ...CLOSED_HOURS, sims: PRIVATE_CALL })).toBe(ERROR);
    }
  }

  test("cut at every length", () =>
    expectErrorForEach((whole) => count(whole.length).map((length) => whole.subarray(0, length))));

  test("changed at every byte", () =>
    expectErrorForEach((whole) =>
      count(whole.length).flatMap((place) =>
        [0x01, 0x03, 0x20, 0xff].map((bits) =>
          whole.map((byte, at) => (at === place ? byte ^ bits : byte)),
        ),
      ),
    ));
});

test.each([
  ["of an unknown version", { ...copyWith(), version: "2" }, "unknownVersion"],
  ["that is suspended", copyWith({}, "suspended"), "unreadableStorage"],
  ["without today's hours", { ...copyWith(), day1: null }, "NullPointerException"],
  ["with hours that make no sense", { ...copyWith(), day1: "nine-five" }, "NumberFormatException"],
])("a whole copy %s lets the call ring", async (_, copy, fault) => {
  await jvm.call("publishCopy", copy);
  expect(await screened(jvm, CLOSED_HOURS)).toBe(ERROR);
  expect(await jvm.activity()).toMatchObject([{ fault }]);
});

test("only an override that says closed rejects", async () => {
  await jvm.call("publishCopy", { ...copyWith(), overrideMode: "paused" });
  expect(await screened(jvm, CLOSED_HOURS)).toBe("allow allowed/overrideOpen");
});

test("an absent copy means no work line", async () => {
  await install(jvm);
  await jvm.call("removeCopy");
  expect(await jvm.call("readCopy")).toBeNull();
  expect(await screened(jvm, CLOSED_HOURS)).toBe("allow failSafeAllowed/unknownSim");
});

test("a file over 64 KB is refused unread, however well sealed", async () => {
  const fields = Object.entries(copyWith()).map(([name, value]) => `${name}=${value}\n`);
  const writeSealed = (size) => {
    const body = `${`${fields.join("")}#`.padEnd(size - 17, "x")}\n`;
    fs.writeFileSync(jvm.copyFile, `${body}#crc32=${crc32(body).toString(16).padStart(8, "0")}\n`);
  };
  writeSealed(64 * 1024);
  expect(await screened(jvm, CLOSED_HOURS)).toBe(REJECTED);
  writeSealed(64 * 1024 + 1);
  expect(await screened(jvm, CLOSED_HOURS)).toBe(ERROR);
  expect((await jvm.activity())[0].fault).toBe("damagedCopy");
  expect(await jvm.call("readCopy")).toEqual({});
});

test("a copy too large to be read back is not written", async () => {
  await install(jvm);
  await expect(
    jvm.call("publishCopy", { ...copyWith(), workTone: "x".repeat(70_000) }),
  ).rejects.toThrow("Too large");
  expect(await jvm.call("readCopy")).toEqual(copyWith());
});

describe("with another process rewriting the copy", () => {
  // Each is open now for a different reason, so a mix of the two is closed or damaged.
  const first = copyWith({ periods: [period(1, "18:00", "19:00")], ringtones: [] });
  const second = copyWith({
    periods: [],
    overrides: [{ mode: "open", startsAt: 0, endsAt: null }],
  });

  async function startWriter(copies) {
    const writer = await startJvmPhone({ storage: jvm.storage });
    await writer.call("publishCopy", copies.first);
    await writer.send("rewriteForever", copies);
    return writer;
  }

  test("each of 10,000 calls sees the old or the new, whole", async () => {
    const writer = await startWriter({ first, second });
    const reasons = {};
    try {
      await jvm.setFacts(CLOSED_HOURS);
      for (const batch of count(20)) {
        await jvm.call("clearJournal");
        expect([batch, await jvm.send("ringMany", { count: 500 })]).toEqual([
          batch,
          { allow: 500 },
        ]);
        for (const { reason } of await jvm.activity()) reasons[reason] = (reasons[reason] ?? 0) + 1;
      }
    } finally {
      await writer.stop();
    }
    expect(Object.keys(reasons).sort()).toEqual(["overrideOpen", "scheduleOpen"]);
    expect(reasons.overrideOpen + reasons.scheduleOpen).toBe(10_000);
  });

  test("a writer killed at any moment leaves a whole copy", async () => {
    for (const millis of count(8)) {
      const writer = await startWriter({ first, second });
      await sleep(millis * 3);
      await writer.stop();
      expect([first, second]).toContainEqual(await jvm.call("readCopy"));
    }
  });

  test("a writer stopped partway through the bytes leaves the old one", async () => {
    await jvm.call("publishCopy", first);
    const writer = await startJvmPhone({ storage: jvm.storage, fileBlocks: 1 });
    const failure = await writer
      .call("publishCopy", { ...second, workTone: "x".repeat(5000) })
      .catch(String);
    await writer.stop();
    expect(failure).toContain("IOException");
    expect(fs.statSync(`${jvm.copyFile}.draft`).size).toBeGreaterThan(0);
    expect(await jvm.call("readCopy")).toEqual(first);

    await jvm.call("publishCopy", second);
    expect(await jvm.call("readCopy")).toEqual(second);
  });
});

const LOCALES = ["fa-IR", "ar-EG", "th-TH-u-ca-buddhist-nu-thai", "en-US"];

test.each(LOCALES)("a copy saved under %s decides the same under every locale", async (locale) => {
  const changes = {
    workLine: { ...WORK_LINE, iccIdHash: "ab".repeat(32) },
    ringtones: [WORK_TONE],
  };
  await jvm.setFacts({ locale });
  await install(jvm, changes);
  for (const other of LOCALES) {
    await jvm.call("clearJournal");
    await jvm.send("forgetCall");
    expect(await screened(jvm, { ...CLOSED_HOURS, locale: other })).toBe(REJECTED);
    expect(await screened(jvm, { ...OPEN_HOURS, locale: other })).toBe(
      "silence allowed/scheduleOpen",
    );
  }
  expect(await jvm.call("readCopy")).toEqual(copyWith(changes));
});

test("a copy and a journal in the released format open whole", async () => {
  fs.copyFileSync(`${__dirname}/../released/copy-1.properties`, jvm.copyFile);
  fs.copyFileSync(`${__dirname}/../released/journal-1.jsonl`, jvm.journalFile);
  expect(await jvm.activity()).toMatchObject([
    { reason: "overrideOpen" },
    { reason: "notWorkLine" },
  ]);
  expect(await screened(jvm, OPEN_HOURS)).toBe("allow allowed/scheduleOpen");
  expect(await screened(jvm, CLOSED_HOURS)).toBe("allow allowed/overrideOpen");
  expect(await screened(jvm, { ...CLOSED_HOURS, now: CLOSED_HOURS.now + 3_600_000 })).toBe(
    REJECTED,
  );
});

test("the journal's later fields and the emergency stamp, as released, open whole", async () => {
  await install(jvm);
  fs.copyFileSync(`${__dirname}/../released/journal-1.1.jsonl`, jvm.journalFile);
  fs.copyFileSync(
    `${__dirname}/../released/emergency-1.1.properties`,
    `${jvm.storage}/emergency.properties`,
  );
  expect(await jvm.activity()).toMatchObject([
    { reason: "emergency", answerMs: 30 },
    { reason: "error", fault: "IllegalStateException" },
    { reason: "scheduleOpen", tone: "played" },
  ]);
  expect(await screened(jvm, CLOSED_HOURS)).toBe("allow failSafeAllowed/emergency");
});
