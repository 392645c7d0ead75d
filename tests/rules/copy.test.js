import { copyFor, isInStep } from "../../src/rules/storage/copy";
import { decodeCopy, encodeCopy } from "../../src/rules/storage/copyFormat";
import { EMPTY, serialiseRecord } from "../../src/rules/storage/records";
import { recordsInCopy } from "../../src/rules/storage/restore";
import { PRIVATE_TONE, WORK_TONE, copyWith, period, valuesWith } from "../support/examples";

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

test("the records made from a copy can be stored, and give the same copy", () => {
  const records = recordsInCopy(decodeCopy(COPY), 7);
  for (const [key, value] of Object.entries(records))
    expect(serialiseRecord(key, value)).toContain("data");
  expect(encodeCopy({ status: "usable", values: records })).toEqual(COPY);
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
