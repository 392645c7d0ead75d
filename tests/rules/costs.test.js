import * as fc from "fast-check";
import { overrideName } from "../../src/rules/override/sentences";
import { describeSheet } from "../../src/rules/override/sheet";
import {
  WORKING_WEEK,
  berlin,
  nights,
  override,
  period,
  phoneWith,
  savedWith,
} from "../support/examples";
import { seeded } from "../support/model";
import { anyHurriedMoment, modelCosts } from "../support/modelCosts";
import { overrideScenes } from "../support/overrideScenes";
import { DAY_NAMES } from "../support/workWeeks";

const january = (time) => berlin(`2027-01-${time}`);
const until = (mode, end) => override(mode, end && january(end), { startsAt: 0 });

const HOLIDAY = until("closed", "25T00:00");
const LUNCH_BREAK = [period(1, "09:00", "12:00"), period(1, "13:00", "17:00")];

const close = (endKind) => ({ mode: "closed", endKind });
const closeUntil = (untilDate, untilMinute) => ({ ...close("chosen"), untilDate, untilMinute });

test.each([
  ["a dentist's hour", "04T10:00", close("oneHour"), {}, null],
  ["leaving early", "04T15:00", close("restOfDay"), {}, null],
  ["a late start", "04T18:00", closeUntil("2027-01-05", 780), {}, null],
  ["a Close with no end", "04T10:00", close("manual"), {}, null],
  [
    "the rest of the day, just after a night",
    "09T01:10",
    close("restOfDay"),
    { periods: nights([5, 6, 7], "17:30", "01:00"), overrides: [until("open", "09T01:50")] },
    "Skips Saturday 17:30–01:00.\nEnds “Open until 01:50”.",
  ],
  [
    "a day off",
    "04T07:45",
    close("restOfDay"),
    { periods: LUNCH_BREAK },
    "Skips Monday 09:00–12:00, 13:00–17:00.",
  ],
  [
    "a holiday",
    "08T16:00",
    closeUntil("2027-01-25"),
    {},
    "Skips hours from Mon 11 Jan to Fri 22 Jan.",
  ],
  [
    "a year off",
    "04T18:00",
    closeUntil("2028-01-04"),
    {},
    "Skips hours from Tue 5 Jan to Mon 3 Jan 2028.",
  ],
  [
    "coming back early from a holiday",
    "18T08:00",
    { mode: "open", endKind: "nextChange" },
    { overrides: [HOLIDAY] },
    "“Closed until Mon 25 Jan” then carries on.",
  ],
  [
    "ending a holiday",
    "18T08:00",
    { mode: "open", endKind: "manual" },
    { overrides: [HOLIDAY] },
    "Ends “Closed until Mon 25 Jan”.",
  ],
  [
    "a shorter holiday",
    "04T10:00",
    closeUntil("2027-01-18"),
    { overrides: [HOLIDAY] },
    "Replaces “Closed until Mon 25 Jan”.",
  ],
  [
    "a longer holiday",
    "04T10:00",
    closeUntil("2027-01-26"),
    { overrides: [HOLIDAY] },
    "Skips Monday 09:00–17:00 (Mon 25 Jan).\nReplaces “Closed until Mon 25 Jan”.",
  ],
  [
    "a holiday that grows by a day, six days ahead",
    "19T10:00",
    closeUntil("2027-01-26"),
    { overrides: [HOLIDAY] },
    "Skips Monday 09:00–17:00.\nReplaces “Closed until Mon 25 Jan”.",
  ],
  [
    "a holiday that grows by a day, exactly a week ahead",
    "18T10:00",
    closeUntil("2027-01-26"),
    { overrides: [HOLIDAY] },
    "Skips Monday 09:00–17:00 (Mon 25 Jan).\nReplaces “Closed until Mon 25 Jan”.",
  ],
  [
    "a Close that grows over a night of which only the morning would have rung",
    "04T10:00",
    closeUntil("2027-01-05", 360),
    { periods: nights([1], "22:00", "06:00"), overrides: [until("closed", "05T02:00")] },
    "Skips Monday 22:00–06:00.\nReplaces “Closed until tomorrow 02:00”.",
  ],
  [
    "an earlier date over a paused holiday",
    "04T10:10",
    closeUntil("2027-01-18"),
    { overrides: [until("open", "04T11:00"), HOLIDAY] },
    "Ends “Open until 11:00”.\n“Closed until Mon 25 Jan” then carries on.",
  ],
  [
    "a day off while on call",
    "04T07:45",
    close("restOfDay"),
    { overrides: [until("closed", "04T08:00"), until("open", null)] },
    "Skips Monday 09:00–17:00.\nEnds “Closed until 08:00”.\n“Open until cancelled” then carries on.",
  ],
  [
    "an hour after an override has expired",
    "04T10:00",
    close("oneHour"),
    { overrides: [until("open", "04T09:00")] },
    null,
  ],
])("the ticked row names the costs of %s", (_, time, choice, values, warning) => {
  const now = january(time);
  const saved = savedWith({ periods: WORKING_WEEK, ...values });
  const { ticked } = describeSheet({ ...choice, chosenAt: now }, saved, phoneWith({ now }));
  expect(ticked.warning).toBe(warning);
});

/** "Mon 25 Jan". */
const dateSaid = (date) => new Date(date).toUTCString().replace(/, 0?(\d+ \w+).*/, " $1");

function skipsSaid(skipped, today) {
  const [first, last] = [skipped[0], skipped.at(-1)];
  if (!first) return null;
  if (first.date !== last.date) {
    return `Skips hours from ${dateSaid(first.date)} to ${dateSaid(last.date)}.`;
  }
  const date = first.date - today >= 7 * 86_400_000 ? ` (${dateSaid(first.date)})` : "";
  const ranges = skipped.map(({ range }) => range).join(", ");
  return `Skips ${DAY_NAMES[first.weekday - 1]} ${ranges}${date}.`;
}

test("the ticked row names exactly the shifts and overrides that the model finds", () => {
  const seen = { nothing: 0, oneDay: 0, severalDays: 0, ended: 0, carriesOn: 0, allThree: 0 };

  function holds({ context, choice }) {
    const { periods, overrides, emergencyDialling, zone, now } = context;
    const phone = phoneWith({ emergencyDialling, zone, now });
    const { ticked } = describeSheet(choice, savedWith({ periods, overrides }), phone);
    fc.pre(ticked !== null && !ticked.problem);

    const { today, skipped, moved, ended, carriesOn } = modelCosts(
      context,
      choice,
      ticked.override.endsAt,
    );
    const name = (old) => `“${overrideName(old, phone)}”`;
    const sentences = [
      skipsSaid(skipped, today),
      ...ended.map((old) => `${old === moved ? "Replaces" : "Ends"} ${name(old)}.`),
      carriesOn && `${name(carriesOn)} then carries on.`,
    ].filter(Boolean);
    expect((ticked.warning ?? "").replace(/^Already .*/, "")).toBe(sentences.join("\n"));

    const days = new Set(skipped.map(({ date }) => date)).size;
    if (sentences.length === 0) seen.nothing += 1;
    if (days > 0) seen[days === 1 ? "oneDay" : "severalDays"] += 1;
    if (ended.length > 0) seen.ended += 1;
    if (carriesOn) seen.carriesOn += 1;
    if (days > 0 && ended.length > 0 && carriesOn) seen.allThree += 1;
  }
  fc.assert(fc.property(overrideScenes(anyHurriedMoment), holds), seeded(2000));
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(30);
});
