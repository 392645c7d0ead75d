import { zoneTable } from "../../src/mock/zoneTable";
import { startOverride } from "../../src/rules/override/ends";
import {
  isOverrideExpired,
  overrideInForce,
  withOverride,
  withoutExpired,
} from "../../src/rules/override/overrides";
import { emergencyDiallingOf } from "../../src/rules/status/emergency";
import { DAY } from "../../src/rules/time/clock";

/** What the owner did before the call. Of two things at one instant, the dialling counts as later. */
export function historyOf({ history, override, dialled = [] }) {
  const steps = [
    ...(override ? [{ at: override.startsAt, confirm: override }] : []),
    ...dialled.map(({ at, handle }) => ({ at, dial: handle })),
  ];
  return history ?? steps.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

/** A table of the case's zone that covers all of its instants. */
export function zoneOf(each) {
  const instants = historyOf(each).flatMap(({ at, confirm }) => [at, confirm?.untilDate ?? at]);
  const times = [each.at, ...instants].map(Date.parse);
  return zoneTable(each.timeZone, Math.min(...times), Math.max(...times) + 30 * DAY);
}

/** Plays the history by the app's own rules, dialling on `phone`. Resolves to the stored overrides. */
export async function playHistory(each, phone) {
  const zone = zoneOf(each);
  let overrides = [];
  for (const { at, confirm, cancel, dial } of historyOf(each)) {
    const now = Date.parse(at);
    if (confirm) {
      // Only the clock counts the 24 hours in a case, so the time since boot is left out.
      const stamp = await phone.readEmergencyDialling();
      const emergencyDialling = stamp && emergencyDiallingOf({ ...stamp, age: null }, now);
      const context = { periods: each.periods, overrides, emergencyDialling, zone, now };
      const override = startOverride(confirm, context);
      // Confirm refuses an end that has passed.
      if (!isOverrideExpired(override, now)) overrides = withOverride(context, override);
    } else if (cancel) {
      const shown = withoutExpired(overrides, now);
      overrides = shown.filter((each) => each !== overrideInForce(shown, now));
    } else {
      await phone.dial(now, dial);
    }
  }
  return overrides;
}
