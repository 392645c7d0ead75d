import {
  UNREADABLE_COPY,
  copyFor,
  decodeCopy,
  encodeCopy,
  recordsInCopy,
} from "../../src/rules/storage/nativeCopy";
import { EMPTY, serialiseRecord } from "../../src/rules/storage/records";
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
  ["absent", null, true],
  ["damaged", {}, false],
  ["of a later format", { ...COPY, version: "2" }, false],
  ["marked unreadable", { ...COPY, ...UNREADABLE_COPY }, false],
])("a copy that is %s has no work line", (_, copy, readable) => {
  expect(decodeCopy(copy)).toMatchObject({ readable, workLine: null });
});

test("the records made from a copy can be stored, and give the same copy", () => {
  const records = recordsInCopy(COPY, 7);
  for (const [key, value] of Object.entries(records))
    expect(serialiseRecord(key, value)).toContain("data");
  expect(encodeCopy(records)).toEqual(COPY);
});

describe("a record that cannot be read", () => {
  const without = (key, copy) =>
    copyFor({ values: valuesWith({ ...CHANGES, [key]: EMPTY[key] }), unreadable: [key], copy });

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
    expect(without("periods", null)).toMatchObject(UNREADABLE_COPY);
    expect(without("periods", null)).not.toHaveProperty("subscriptionId");
  });
});
