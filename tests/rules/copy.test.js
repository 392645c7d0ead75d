import { copyFor, isInStep } from "../../src/rules/storage/copy";
import { decodeCopy, emptyCopy, encodeCopy } from "../../src/rules/storage/copyFormat";
import { EMPTY, parseRecord, serialiseRecord } from "../../src/rules/storage/records";
import { recordsInCopy } from "../../src/rules/storage/restore";
import {
  PRIVATE_TONE,
  WORK_LINE,
  WORK_TONE,
  copyWith,
  period,
  valuesWith,
} from "../support/examples";

const CHANGES = {
  periods: [period(1, "13:00", "17:00"), period(1, "09:00", "12:00")],
  overrides: [
    { mode: "open", startsAt: 5, endsAt: 9, endKind: "oneHour", knownDialling: "a" },
    { mode: "closed", startsAt: 2, endsAt: null, endKind: "manual" },
  ],
  ringtones: [WORK_TONE, { ...PRIVATE_TONE, toneUri: null }],
};
const COPY = copyWith(CHANGES);

test("the copy holds these fields and no name or number", () => {
  expect(COPY).toEqual({
    version: "1",
    readable: "true",
    subscriptionId: "2",
    day1: "540-720,780-1020",
    ...Object.fromEntries([2, 3, 4, 5, 6, 7].map((weekday) => [`day${weekday}`, ""])),
    overrideMode: "open",
    overrideStartsAt: "5",
    overrideEndsAt: "9",
    overrideEndKind: "oneHour",
    overrideKnownDialling: "a",
    override2Mode: "closed",
    override2StartsAt: "2",
    override2EndKind: "manual",
    workTone: WORK_TONE.toneUri,
  });
});

test.each([
  ["absent", null, false],
  ["damaged", {}, false],
  ["damaged", { ...COPY, version: "2" }, false],
  ["resetting", { resetting: "true" }, false],
  ["suspended", { ...COPY, readable: "false" }, true],
  ["usable", COPY, true],
])("the status is %s %#", (status, fields, hasWorkLine) => {
  const copy = decodeCopy(fields);
  expect([copy.status, copy.values.workLine !== null]).toEqual([status, hasWorkLine]);
});

test.each([
  ["as written", COPY, true],
  [
    "without the kinds of end",
    { ...COPY, overrideEndKind: undefined, override2EndKind: undefined },
    true,
  ],
  ["with a field of a later release", { ...COPY, later: "1" }, true],
  ["with another end", { ...COPY, overrideEndsAt: "10" }, false],
  ["that outranks no dialling", { ...COPY, overrideKnownDialling: undefined }, false],
  ["that is suspended", { ...COPY, readable: "false" }, false],
])("whether a copy %s is in step", (_, fields, inStep) => {
  expect(isInStep({ values: valuesWith(CHANGES), unreadable: [], copy: decodeCopy(fields) })).toBe(
    inStep,
  );
});

test.each([
  ["absent", true],
  ["damaged", false],
  ["unchecked", false],
])("with nothing stored, a copy that is %s is in step: %s", (status, inStep) => {
  expect(isInStep({ values: EMPTY, unreadable: [], copy: emptyCopy(status) })).toBe(inStep);
});

test("the records made from a copy read back from storage whole, and give the same copy", () => {
  const records = recordsInCopy(decodeCopy(COPY), 7);
  const readBack = Object.fromEntries(
    Object.entries(records).map(([key, value]) => [
      key,
      parseRecord(key, serialiseRecord(key, value)),
    ]),
  );
  expect(readBack).toEqual(records);
  expect(encodeCopy({ status: "usable", values: readBack })).toEqual(COPY);
});

/** `value`, which adds to `paths` the path of each field that is read from it, present or not. */
function watched(value, paths, path = []) {
  if (value === null || typeof value !== "object") return value;
  if (Array.isArray(value)) return value.map((each) => watched(each, paths, [...path, 0]));
  return new Proxy(value, {
    get(target, name) {
      paths.push([...path, name]);
      return watched(target[name], paths, [...path, name]);
    },
  });
}

// The encoder is watched, so a new field is found even if no example has a value for it.
test("every field that is encoded into the copy is decoded", () => {
  const values = valuesWith({
    ...CHANGES,
    workLine: { ...WORK_LINE, iccIdHash: "a".repeat(64) },
    ringtones: [WORK_TONE, PRIVATE_TONE],
  });
  const paths = [];
  const fields = encodeCopy({ status: "usable", values: watched(values, paths) });
  const decoded = decodeCopy(fields);
  expect(paths).toContainEqual(["overrides", 0, "knownDialling"]);
  for (const path of paths) expect(decoded.values).toHaveProperty(path);
  expect(encodeCopy(decoded)).toEqual(fields);
});

describe("a record that cannot be read", () => {
  function without(key, fields) {
    const values = valuesWith({ ...CHANGES, [key]: EMPTY[key] });
    return encodeCopy(copyFor({ values, unreadable: [key], copy: decodeCopy(fields) }));
  }

  test.each(["workLine", "periods", "overrides"])(
    "%s stays in the copy, which lets every call ring",
    (key) => {
      expect(without(key, COPY)).toEqual({ ...COPY, readable: "false" });
    },
  );

  test("ringtones changes nothing", () => {
    expect(without("ringtones", COPY)).toEqual(COPY);
  });

  test("never leaves a work line in the copy without its hours", () => {
    expect(without("periods", null)).toMatchObject({ readable: "false" });
    expect(without("periods", null)).not.toHaveProperty("subscriptionId");
  });
});
