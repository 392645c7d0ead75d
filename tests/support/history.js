import { zoneTable } from "../../src/mock/zoneTable";
import {
  outrankingDialling,
  overrideInForce,
  startOverride,
  withOverride,
  withoutExpired,
  withoutOverride,
} from "../../src/rules/override/overrides";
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
  for (const [id, { at, confirm, cancel, dial }] of historyOf(each).entries()) {
    const now = Date.parse(at);
    if (confirm) {
      const override = { id, ...startOverride(confirm, { periods: each.periods, zone, now }) };
      overrides = withOverride(
        overrides,
        outrankingDialling(override, await phone.readEmergencyDialling()),
      );
    } else if (cancel) {
      const shown = withoutExpired(overrides, now);
      overrides = withoutOverride(shown, overrideInForce(shown, now)?.id);
    } else {
      await phone.dial(now, dial);
    }
  }
  return overrides;
}
