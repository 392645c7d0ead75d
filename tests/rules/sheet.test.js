import * as fc from "fast-check";
import { withOverride } from "../../src/rules/override/overrides";
import { describeSheet } from "../../src/rules/override/sheet";
import { lineStatus, overrideAndCallBackEdges } from "../../src/rules/status/lineStatus";
import { DAY, MINUTE } from "../../src/rules/time/clock";
import { formatWhen } from "../../src/rules/time/labels";
import {
  EVENINGS,
  WORKING_WEEK,
  berlin,
  dialledAt,
  monday,
  override,
  period,
  phoneWith,
  savedWith,
  tested,
} from "../support/examples";
import { seeded } from "../support/model";
import { anyOverrideScene } from "../support/overrideScenes";

const HOLIDAY = override("closed", berlin("2027-01-25T00:00"), { startsAt: 0 });

const LUNCH_BREAK = [1, 2].flatMap((day) => [
  period(day, "09:00", "12:00"),
  period(day, "13:00", "17:00"),
]);

function sheetAt(time, choice, values, facts) {
  const phone = phoneWith({ now: monday(time), ...facts });
  const saved = savedWith({ periods: WORKING_WEEK, ...values });
  return describeSheet({ chosenAt: phone.now, ...choice }, saved, phone);
}

test("the five ends come in this order, and none is ticked", () => {
  const { rows, ticked } = sheetAt("10:00", { mode: "closed" });
  expect(rows.map(({ label }) => label)).toEqual([
    "For 1 hour",
    "For the rest of the day",
    "Until the next scheduled change",
    "Until a chosen time",
    "Until cancelled",
  ]);
  expect(ticked).toBeNull();
});

test.each([
  ["07:45", "closed", {}, ["Already closed", "Opens tomorrow at 09:00", "Already closed"]],
  [
    "11:00",
    "closed",
    { periods: LUNCH_BREAK },
    ["Opens at 13:00", "Opens tomorrow at 09:00", "Opens at 13:00"],
  ],
  [
    "14:00:30",
    "closed",
    {},
    ["Opens at 15:00", "Opens tomorrow at 09:00", "Opens tomorrow at 09:00"],
  ],
  [
    "19:20",
    "open",
    {},
    ["Closes at 20:20", "Closes at midnight tonight", "Closes tomorrow at 17:00"],
  ],
  ["01:45", "open", { periods: EVENINGS }, ["Closes at 02:45", "Already open", "Already open"]],
  [
    "13:30",
    "open",
    { overrides: [HOLIDAY] },
    ["Closes at 14:30", "Closes at midnight tonight", "Closes at 17:00"],
  ],
  ["13:30", "closed", { overrides: [HOLIDAY] }, Array(3).fill("Already closed")],
  [
    "13:30",
    "open",
    { periods: [] },
    ["Closes at 14:30", "Closes at midnight tonight", "Closes only after you cancel"],
  ],
])("at %s, the first three rows of %s %#", (time, mode, values, texts) => {
  const { rows } = sheetAt(time, { mode }, values);
  expect(rows.slice(0, 3).map(({ text }) => text)).toEqual(texts);
  expect(rows.map(({ offered }) => offered)).toEqual([
    ...texts.map((text) => !text.startsWith("Already")),
    true,
    true,
  ]);
});

test("a tick does not stay on an end that has come to alter no call", () => {
  expect(sheetAt("10:00", { mode: "open", endKind: "oneHour" }).ticked).toBeNull();
});

test("a chosen time that alters no call says so", () => {
  expect(sheetAt("18:00", { mode: "closed", endKind: "chosen" }).ticked).toMatchObject({
    text: "Opens tomorrow at 09:00",
    warning: "Already closed, so this alters no call.",
  });
});

test.each([
  ["Every call rings for now. Call screening is off.", {}, { roleHeld: false }],
  [
    "Work calls may ring for now. Recent calls could not be screened.",
    { recentCalls: tested(3) },
    {},
  ],
])("each row gives its own end and can be ticked, under the note: %s", (note, values, facts) => {
  const sheet = sheetAt("18:00", { mode: "closed" }, values, facts);
  expect(sheet.note).toBe(note);
  expect(sheet.rows.map(({ text, offered }) => offered && text)).toEqual([
    "Ends at 19:00",
    "Ends at midnight tonight",
    "Ends tomorrow at 09:00",
    "Ends at 20:00",
    "Ends when you cancel",
  ]);
});

test.each([{ roleHeld: false }, { sims: undefined }])(
  "with %j a row gives the end that will be stored, which is a paused holiday's",
  (facts) => {
    const overrides = [override("open", monday("19:00")), HOLIDAY];
    const choice = { mode: "closed", endKind: "chosen", untilDate: "2027-01-18" };
    expect(sheetAt("18:10", choice, { overrides }, facts).ticked.text).toBe(
      "Ends Mon 25 Jan at 00:00",
    );
  },
);

test.each([
  ["open", "Ends Sun 10 Jan at 24:00"],
  ["closed", "Ends Mon 11 Jan at 00:00"],
])("with screening off, %s until a later midnight reads: %s", (mode, text) => {
  const choice = { mode, endKind: "chosen", untilDate: "2027-01-11", untilMinute: 0 };
  expect(sheetAt("18:00", choice, {}, { roleHeld: false }).ticked.text).toBe(text);
});

test.each([
  [{ contactsPermission: false }, /^Saved contacts still ring/],
  [
    { emergencyDialling: dialledAt(monday("16:00")) },
    /call back to the work SIM would be rejected/,
  ],
])("with %j only Close has a note", (facts, note) => {
  expect(sheetAt("18:00", { mode: "closed" }, {}, facts).note).toMatch(note);
  expect(sheetAt("18:00", { mode: "open" }, {}, facts).note).toBeNull();
});

test("each row's time is when calls really next change, and Already means that none does", () => {
  const seen = { Opens: 0, Closes: 0, Already: 0, never: 0 };

  function holds({ context, choice }) {
    const { periods, overrides, emergencyDialling, zone, now } = context;
    const saved = savedWith({ periods, overrides });
    const { rows } = describeSheet(choice, saved, phoneWith({ emergencyDialling, zone, now }));
    const row = rows.find(({ endKind }) => endKind === choice.endKind);
    fc.pre(!row.problem);
    const plan = { ...context, overrides: withOverride(context, row.override) };
    const ringsAt = (at, under = plan) => lineStatus(under, zone, at).open;

    // Hours change on five-minute steps, and all else at one of the plan's edges.
    const instants = overrideAndCallBackEdges(plan).concat(overrideAndCallBackEdges(context));
    for (let at = now - (now % (5 * MINUTE)); at < now + 19 * DAY; at += 5 * MINUTE)
      instants.push(at);
    const ahead = [now, ...instants.filter((at) => at > now).sort((a, b) => a - b)];

    const altersACall = ahead.some((at) => ringsAt(at) !== ringsAt(at, context));
    const flip = ahead.find((at) => ringsAt(at) !== ringsAt(now));
    const verb = choice.mode === "open" ? "Closes" : "Opens";
    expect(row.offered).toBe(altersACall || ["chosen", "manual"].includes(choice.endKind));
    if (!row.offered) expect(row.text).toBe(`Already ${choice.mode}`);
    else if (flip)
      expect(row.text).toBe(`${verb} ${formatWhen(zone, flip, now, verb === "Closes")}`);
    else expect(row.text).toMatch(/only after you cancel|No change ahead/);
    seen[row.offered && !flip ? "never" : row.text.split(" ")[0]] += 1;
  }
  fc.assert(fc.property(anyOverrideScene, holds), seeded(400));
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(30);
});
