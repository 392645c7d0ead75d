import * as fc from "fast-check";
import { zoneTable } from "../../src/mock/zoneTable";
import { END_KINDS } from "../../src/rules/override/ends";
import { OVERRIDE_MODES } from "../../src/rules/override/overrides";
import { DAY, MINUTE } from "../../src/rules/time/clock";
import { dateAt } from "../../src/rules/time/labels";
import { anyTiming } from "./model";

const mode = fc.constantFrom(...OVERRIDE_MODES);

// Round lengths come often, so that ends coincide.
const hoursAway = (min, max) =>
  fc
    .oneof(
      fc.integer({ min, max }).map((hours) => hours * 60),
      fc.integer({ min: min * 60, max: max * 60 }),
    )
    .map((minutes) => minutes * MINUTE);

const stored = fc.record({
  mode,
  // A start lies ahead when the clock has been set back.
  startsIn: hoursAway(-30, 1),
  endsIn: fc.option(hoursAway(1, 90), { freq: 5, nil: Infinity }),
  knewOfDialling: fc.boolean(),
});

/** Any list that can be stored: each override ends later than all that are newer. */
const overridesAround = (now, drawn) =>
  drawn
    .toSorted((a, b) => a.endsIn - b.endsIn)
    .map(({ mode: own, startsIn, endsIn, knewOfDialling }) => ({
      mode: own,
      startsAt: now + startsIn - 1,
      endsAt: endsIn === Infinity ? null : now + endsIn,
      endKind: endsIn === Infinity ? "manual" : "chosen",
      ...(knewOfDialling && { knownDialling: "dialled" }),
    }));

/** Any stored overrides and emergency dialling as a `context`, and a `choice` on the sheet. */
export const overrideScenes = (timing) =>
  fc
    .record({
      timing,
      drawn: fc.uniqueArray(stored, { maxLength: 4, selector: ({ endsIn }) => endsIn }),
      dialledIn: fc.option(hoursAway(-30, 2), { freq: 2 }),
      choice: fc.record({
        mode,
        endKind: fc.constantFrom(...END_KINDS),
        untilMinute: fc.nat(287).map((step) => step * 5),
      }),
      daysAhead: fc.nat(3),
    })
    .map(({ timing: { timeZone, at, periods }, drawn, dialledIn, choice, daysAhead }) => {
      const now = Date.parse(at);
      const zone = zoneTable(timeZone, now - 9 * DAY, now + 30 * DAY);
      const emergencyDialling =
        dialledIn === null ? null : { id: "dialled", times: [now + dialledIn] };
      const untilDate = daysAhead > 1 ? dateAt(zone, now + daysAhead * DAY) : undefined;
      return {
        context: { periods, overrides: overridesAround(now, drawn), emergencyDialling, zone, now },
        choice: { ...choice, untilDate, chosenAt: now },
      };
    });

export const anyOverrideScene = overrideScenes(anyTiming);
