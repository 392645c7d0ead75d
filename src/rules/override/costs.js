// What the ticked row of the override sheet says that its choice costs.
import { formatRange } from "../schedule/labels";
import { DAY, midnightAt, weekdayOf } from "../time/clock";
import { dateAt, dateOf, dayName, formatDate } from "../time/labels";
import { overrideInForce, overrideKey, withoutExpired } from "./overrides";
import { overrideName } from "./sentences";
import { skippedShifts } from "./skippedShifts";

// It never says "today" or "tomorrow", which mislead just after midnight.
function describeSkipped({ first, last, shifts }, { zone, now }) {
  const [from, to] = [first, last].map((day) => formatDate(dateOf(day), dateAt(zone, now)));
  if (first !== last) return `Skips hours from ${from} to ${to}.`;
  // A week ahead, the weekday alone would be taken for a nearer one.
  const date = first - midnightAt(zone, now) >= 7 * DAY ? ` (${from})` : "";
  return `Skips ${dayName(weekdayOf(first))} ${shifts.map(formatRange).join(", ")}${date}.`;
}

/**
 * One line for each cost of confirming `override`, or null when it has none. `overrides` are those
 * that would then be stored.
 */
export function describeCosts({ mode, endsAt, replaces }, overrides, context) {
  const name = (old) => `“${overrideName(old, context)}”`;
  const before = withoutExpired(context.overrides, context.now);
  const ended = before.filter((old) => !overrides.includes(old));
  const kept = before.filter((old) => overrides.includes(old));
  // If the clock was set back, the newest that is kept may not have started by then.
  const carriesOn = overrideInForce(kept, endsAt) ?? kept[0];
  const skipped = mode === "closed" && endsAt !== null && skippedShifts(context, overrides, endsAt);
  const sentences = [
    skipped && describeSkipped(skipped, context),
    ...ended.map((old) => `${overrideKey(old) === replaces ? "Replaces" : "Ends"} ${name(old)}.`),
    carriesOn && `${name(carriesOn)} then carries on.`,
  ];
  return sentences.filter(Boolean).join("\n") || null;
}
