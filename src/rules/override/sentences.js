// How stored overrides are named. What calls meet is said by status/sentences.js.
import { DAY } from "../time/clock";
import { dateAt, formatDate, formatUntil, midnightAhead } from "../time/labels";
import { overrideInForce, overrideKey, withoutExpired } from "./overrides";

export const OVERRIDE_ACTIONS = { open: "Open now", closed: "Close now" };

function formatEnd({ mode, endsAt }, { zone, now }) {
  if (endsAt === null) return "cancelled";
  // A holiday is named by the first day back. "Open until Monday" would seem to include Monday.
  const isHoliday = mode === "closed" && midnightAhead(zone, endsAt, now) === "later";
  return isHoliday
    ? formatDate(dateAt(zone, endsAt), dateAt(zone, now))
    : formatUntil(zone, endsAt, now, mode === "open");
}

/** "Open until 17:00", "Closed until Mon 25 Jan" or "Closed until cancelled". */
export const overrideName = (override, time) =>
  `${override.mode === "open" ? "Open" : "Closed"} until ${formatEnd(override, time)}`;

/** The badge of the override in force, by the outlook's source, when it may not be deciding calls. */
const BADGES = { failSafe: "Paused", unknown: "Not confirmed" };

/**
 * The `key`, `name` and `badge` of each stored override, newest first. Cancelling one `asksFirst` when
 * its end is a date over 24 hours away.
 */
export function describeOverrides(overrides, outlook, phone) {
  const inForce = overrideInForce(overrides, phone.now);
  return withoutExpired(overrides, phone.now).map((override) => ({
    key: overrideKey(override),
    name: overrideName(override, phone),
    badge: override === inForce ? (BADGES[outlook.source] ?? null) : "Paused",
    asksFirst: override.endsAt !== null && override.endsAt - phone.now > DAY,
  }));
}
