// The week is modelled as a set of open minutes, and changed only by reading what the screen says.
import * as fc from "fast-check";
import { applyChange, changeProblem, copyDayChange } from "../../src/rules/schedule/changes";
import { weekDifference } from "../../src/rules/schedule/difference";
import {
  daysAlike,
  deleteChange,
  draftProblem,
  openDraft,
  saveChange,
  withEnd,
  withStart,
} from "../../src/rules/schedule/draft";
import { formatShifts } from "../../src/rules/schedule/labels";
import {
  describeSave,
  formatRemoval,
  warnOfJoins,
  warnOfSave,
} from "../../src/rules/schedule/sentences";
import {
  isNight,
  joinShifts,
  splitShift,
  startingOn,
  without,
} from "../../src/rules/schedule/shifts";
import { parseRecord, serialiseRecord } from "../../src/rules/storage/records";
import { WEEKDAYS, toggleDay } from "../../src/rules/time/clock";
import { dayName } from "../../src/rules/time/labels";
import { count, nightsOn, period } from "../support/examples";
import { anyWeek, seeded } from "../support/model";
import { anyWorkWeek, modelRange, modelShifts } from "../support/workWeeks";

const STEPS_A_DAY = 288;

const stepsOf = (weekday, from, to) =>
  count((to - from) / 5).map(
    (step) => ((weekday - 1) * STEPS_A_DAY + from / 5 + step) % (7 * STEPS_A_DAY),
  );

/** In order. A minute that two periods cover comes twice. */
const openSteps = (periods) =>
  periods
    .flatMap((each) => stepsOf(each.weekday, each.startMinute, each.endMinute))
    .sort((a, b) => a - b);

/** The days that `text` names, one by one or as "Monday to Friday". A night counts by its first. */
function daysSaid(text) {
  const named = WEEKDAYS.filter((day) => text.split(" into ")[0].includes(dayName(day)));
  const isRun = /day to [A-Z]/.test(text);
  return isRun ? WEEKDAYS.filter((day) => named[0] <= day && day <= named[1]) : named;
}

/** The minutes of each range in `hours`, on each day that `days` names. */
const stepsSaid = (hours, days) =>
  daysSaid(days).flatMap((day) =>
    [...hours.matchAll(/(nights? of )?(\d\d):(\d\d)–(\d\d):(\d\d)( next day)?/g)].flatMap(
      ([, night, a, b, c, d, next]) =>
        stepsOf(day, a * 60 + Number(b), c * 60 + Number(d) + (night || next ? 1440 : 0)),
    ),
  );

const clausesOf = (text) => text.split(/, and |\. /);

const readClauses = (text) =>
  clausesOf(text)
    .flatMap((clause) => stepsSaid(clause, clause))
    .sort((a, b) => a - b);

/** The sentence of the editor's warning that says what closes, if there is one. */
const removalWarnedOf = (difference) =>
  /Save removes [^.]*/.exec(warnOfSave(difference))?.[0] ?? "";

/** The minutes that the editor says Save `closes`, `replaces` and `opens`. */
function readEditor(difference) {
  const said = { closes: readClauses(removalWarnedOf(difference)), replaces: [], opens: [] };
  for (const sentence of describeSave(difference)) {
    const [, old = "", fresh = ""] = /(?:changes (.*?) to|adds) (.*) on/.exec(sentence) ?? [];
    said.replaces.push(...stepsSaid(old, sentence));
    said.opens.push(...stepsSaid(fresh, sentence));
  }
  return said;
}

const readRemoval = (difference) => readClauses(formatRemoval(difference));

function draftFor(periods, tapped, { ticksAlike, toggles, start, end }) {
  let draft = openDraft(periods, tapped);
  if (ticksAlike) draft = { ...draft, weekdays: daysAlike(joinShifts(periods), tapped) };
  draft = { ...draft, weekdays: toggles.reduce(toggleDay, draft.weekdays) };
  if (start !== null) draft = withStart(draft, start * 60);
  return end === null ? draft : withEnd(draft, end * 60 + 60);
}

function saving(periods, shifts, draft) {
  if (draftProblem(periods, draft)) return false;
  const change = saveChange(shifts, draft);
  const difference = weekDifference(periods, change);
  const after = applyChange(periods, change, 2, () => "new");
  const isSame = after.length === periods.length && without(after, periods).length === 0;
  expect(describeSave(difference).includes("Save changes nothing.")).toBe(isSame);
  return { change, ...readEditor(difference) };
}

/** Each gives the change and what the screen said of it, or false when the screen refuses. */
const EDITS = {
  add: (periods, shifts, taps) =>
    saving(periods, shifts, draftFor(periods, { weekday: taps.weekday }, taps)),
  edit: (periods, shifts, taps, shift) =>
    shift && saving(periods, shifts, draftFor(periods, { shift }, taps)),
  delete(periods, shifts, taps, shift) {
    if (!shift) return false;
    const change = deleteChange(shifts, draftFor(periods, { shift }, taps));
    return { change, closes: readRemoval(weekDifference(periods, change)), opens: [] };
  },
  copy(periods, shifts, { weekday, toggles }) {
    const targets = toggles.filter((day) => day !== weekday);
    const row = (day) => formatShifts(startingOn(shifts, day));
    const change = copyDayChange(shifts, weekday, targets);
    const closes = readRemoval(weekDifference(periods, change));
    const opens = stepsSaid(row(weekday), targets.map(dayName).join());
    return !changeProblem(periods, change) && { change, closes, opens };
  },
};

const anyTaps = fc.record({
  kind: fc.constantFrom(...Object.keys(EDITS)),
  weekday: fc.constantFrom(...WEEKDAYS),
  place: fc.nat(99),
  ticksAlike: fc.boolean(),
  toggles: fc.subarray(WEEKDAYS, { maxLength: 3 }),
  start: fc.option(fc.nat(23), { freq: 3 }),
  end: fc.option(fc.nat(23), { freq: 3 }),
});

test("any edit, copy or delete changes the week's open minutes only as its screen said", () => {
  const made = {};
  let joins = 0;
  function holds(week, edits) {
    let periods = week.map((each, id) => ({
      ...each,
      id: `old ${id}`,
      createdAt: 1,
      updatedAt: 1,
    }));
    let ids = 0;
    for (const taps of edits) {
      const shifts = joinShifts(periods);
      const edit = EDITS[taps.kind](periods, shifts, taps, shifts[taps.place % shifts.length]);
      if (!edit) continue;
      const closed = new Set([...edit.closes, ...(edit.replaces ?? [])]);
      const expected = [...openSteps(periods).filter((step) => !closed.has(step)), ...edit.opens];

      const warning = warnOfJoins(weekDifference(periods, edit.change)) ?? "";
      const saved = applyChange(periods, edit.change, 2, () => `new ${(ids += 1)}`);
      periods = parseRecord("periods", serialiseRecord("periods", saved));
      expect(openSteps(periods).join()).toBe([...new Set(expected)].sort((a, b) => a - b).join());
      expect(new Set(periods.map(({ id }) => id)).size).toBe(periods.length);

      // The warning names each new night that the owner did not enter, and no other.
      const joined = without(joinShifts(periods), [...shifts, ...edit.change.add]).filter(isNight);
      const named = warning.split(". ").flatMap((sentence) => stepsSaid(sentence, sentence));
      expect(named.sort((a, b) => a - b).join()).toBe(openSteps(joined.flatMap(splitShift)).join());
      joins += joined.length;

      const ofNight = [...edit.change.remove, ...edit.change.add].some(
        (each) => each.endMinute < each.startMinute,
      );
      const kind = `${taps.kind} ${ofNight}`;
      made[kind] = (made[kind] ?? 0) + 1;
    }
  }
  const weeks = fc.oneof(
    anyWeek,
    fc.subarray(WEEKDAYS).map((days) => nightsOn(...days)),
    // Mornings that an evening could meet.
    fc.subarray(WEEKDAYS).map((days) => days.map((day) => period(day, "00:00", "04:00"))),
    // A day whose copies meet each other.
    fc
      .constantFrom(...WEEKDAYS)
      .map((day) => [period(day, "00:00", "06:00"), period(day, "22:00", "24:00")]),
  );
  fc.assert(
    fc.property(weeks, fc.array(anyTaps, { minLength: 6, maxLength: 10 }), holds),
    seeded(450),
  );
  expect(Object.keys(made)).toHaveLength(8);
  expect(Math.min(joins, ...Object.values(made))).toBeGreaterThan(20);
});

test("the minutes that a warning or question names are the minutes that close", () => {
  const seen = { halfANight: 0, wholeNight: 0, copyAsks: 0, copyOnlyAdds: 0, longNight: 0 };

  function holds(periods, taps) {
    const shifts = joinShifts(periods);
    const edit = EDITS[taps.kind](periods, shifts, taps, shifts[taps.place % shifts.length]);
    fc.pre(Boolean(edit));
    const difference = weekDifference(periods, edit.change);
    const after = applyChange(periods, edit.change, 2, () => "new");
    const staysOpen = new Set(openSteps(after));
    const closes = (step) => !staysOpen.has(step);

    const closing = openSteps(periods).filter(closes);
    expect(readRemoval(difference).join()).toBe(closing.join());
    const warning = removalWarnedOf(difference);
    expect(readClauses(warning).join()).toBe(closing.join());
    expect(warning !== "").toBe(closing.length > 0);

    const nightsOf = (week) => modelShifts(week).filter(({ to }) => to > 1440);
    for (const night of nightsOf(periods)) {
      const { weekday, from, to } = night;
      const halves = [stepsOf(weekday, from, 1440), stepsOf(weekday, 1440, to)];
      const gone = halves.filter((half) => half.every(closes)).length;
      if (gone > 0) seen[gone === 2 ? "wholeNight" : "halfANight"] += 1;
      const namesIt = (clause) =>
        clause.includes(modelRange(night)) && daysSaid(clause).includes(weekday);
      for (const text of [warning, formatRemoval(difference)]) {
        expect(clausesOf(text).some(namesIt)).toBe(gone === 2);
      }
    }

    // Copy day asks about these two lists.
    const old = nightsOf(periods).map((night) => JSON.stringify(night));
    const makesLongNight = nightsOf(after).some(
      (night) => night.to - night.from >= 16 * 60 && !old.includes(JSON.stringify(night)),
    );
    expect(difference.closed.length > 0).toBe(closing.length > 0);
    expect(difference.longNights.length > 0).toBe(makesLongNight);
    if (makesLongNight) seen.longNight += 1;
    if (taps.kind === "copy" && difference.removed.length > 0) {
      seen[closing.length > 0 ? "copyAsks" : "copyOnlyAdds"] += 1;
    }
  }
  fc.assert(fc.property(anyWorkWeek, anyTaps, holds), seeded(2500));
  expect(Object.entries(seen).filter(([, times]) => times < 10)).toEqual([]);
});
