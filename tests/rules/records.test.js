import fs from "node:fs";
import {
  EMPTY,
  KEYS,
  blocksDecisions,
  parseRecord,
  serialiseRecord,
  storageKey,
} from "../../src/rules/storage/records";
import { MONDAY_HOURS, WORK_LINE, keyOf } from "../support/examples";

const sample = (name) => JSON.parse(fs.readFileSync(`${__dirname}/../released/${name}`, "utf8"));
const released = sample("storage-1.3.json");

const stored = (data, version = 1) => JSON.stringify({ version, data });

const OVERRIDE = { id: "a", mode: "open", startsAt: 5, endsAt: 9, endKind: "chosen" };

test("the stored keys are those of the released format", () => {
  expect(KEYS.map(storageKey)).toEqual(Object.keys(released));
});

describe.each(["1", "1.1", "1.2", "1.3", "1.3.1", "1.3.2"])(
  "in the sample of release %s",
  (release) => {
    test.each(Object.entries(sample(`storage-${release}.json`)))(
      "%s reads whole",
      (key, record) => {
        const whole = key === "workLine:override" ? [record.data].flat() : record.data;
        expect(parseRecord(keyOf(key), JSON.stringify(record))).toEqual(whole);
      },
    );
  },
);

test.each(KEYS)("%s reads back as written, and as empty when absent", (key) => {
  const data = parseRecord(key, JSON.stringify(released[storageKey(key)]));
  expect(parseRecord(key, serialiseRecord(key, data))).toEqual(data);
  expect(parseRecord(key, serialiseRecord(key, EMPTY[key]))).toEqual(parseRecord(key, null));
});

test("a fresh install has no work line, hours or override, and onboarding ahead", () => {
  expect(EMPTY).toMatchObject({
    workLine: null,
    periods: [],
    overrides: [],
    appState: { onboardingDone: false },
  });
});

test.each([
  ["periods", ""],
  ["periods", "[]"],
  ["periods", stored(MONDAY_HOURS, 2)],
  ["periods", stored(null)],
  ["periods", stored([{ ...MONDAY_HOURS[0], weekday: 0 }])],
  ["periods", stored([{ ...MONDAY_HOURS[0], weekday: 8 }])],
  ["periods", stored([{ ...MONDAY_HOURS[0], startMinute: "540" }])],
  ["periods", stored([{ ...MONDAY_HOURS[0], startMinute: 1020 }])],
  ["periods", stored([{ ...MONDAY_HOURS[0], endMinute: 1445 }])],
  ["workLine", stored({})],
  ["workLine", stored({ ...WORK_LINE, subscriptionId: 1.5 })],
  ["workLine", stored({ ...WORK_LINE, iccIdHash: "" })],
  ["workLine", stored({ ...WORK_LINE, iccIdHash: "a".repeat(65) })],
  ["overrides", stored([OVERRIDE])],
  ["overrides", stored(OVERRIDE, 2)],
  ["overrides", stored({ ...OVERRIDE, mode: "shut" })],
  ["overrides", stored({ ...OVERRIDE, endsAt: null })],
  ["overrides", stored({ ...OVERRIDE, endsAt: 5 })],
  ["overrides", stored({ ...OVERRIDE, endKind: "manual" })],
])("%s is unreadable as %s", (key, text) => {
  expect(() => parseRecord(key, text)).toThrow();
});

test("an override until cancelled has no end", () => {
  const manual = { ...OVERRIDE, endKind: "manual", endsAt: null };
  expect(parseRecord("overrides", stored(manual))).toEqual([manual]);
  expect(parseRecord("overrides", stored(null))).toEqual([]);
});

test("a value of the wrong shape is never written", () => {
  expect(() => serialiseRecord("periods", [{ weekday: 1 }])).toThrow();
});

test("only the work line, schedule and override are needed to decide", () => {
  expect(KEYS.filter((key) => blocksDecisions([key]))).toEqual([
    "workLine",
    "periods",
    "overrides",
  ]);
});
