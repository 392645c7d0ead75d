// What Home and the sheet say of overrides. What one does to calls is the outlook's to say.
import { isCallBackDue } from "../status/lineStatus";
import { outlookAfter, workCallOutlook } from "../status/outlook";
import { describePlan } from "../status/sentences";
import { formatInstant, formatWhen, roundEnd } from "../time/labels";
import {
  isOverrideActive,
  overrideInForce,
  pauses,
  withOverride,
  withoutExpired,
} from "./overrides";

export const OVERRIDE_ACTIONS = { open: "Open now", closed: "Close now" };

const nameOf = ({ mode }) => `“${OVERRIDE_ACTIONS[mode]}”`;

const shownEnd = ({ mode, endsAt }) => roundEnd(endsAt, mode === "open");

/** To follow "until": "17:00", "Mon 11 Jan 09:00" or "cancelled". */
export const formatEnd = (override, { zone, now }) =>
  override.endsAt === null ? "cancelled" : formatInstant(zone, shownEnd(override), now);

function describeSpan(override, inForce, { zone, now }) {
  const end =
    override.endsAt === null
      ? "lasts until cancelled"
      : `ends ${formatWhen(zone, shownEnd(override), now)}`;
  if (override === inForce) return end;
  return isOverrideActive(override, now)
    ? `is paused, and ${end}`
    : `starts ${formatWhen(zone, override.startsAt, now)} and ${end}`;
}

function describeSequel({ startsAt, endsAt }, saved, phone) {
  if (endsAt === null) return `On since ${formatInstant(phone.zone, startsAt, phone.now)}.`;
  const { cause, override } = workCallOutlook(saved, { ...phone, now: endsAt });
  if (cause === "emergency")
    return "Then every call rings, because you called an emergency number.";
  if (cause) return "";
  return override ? `Then your ${nameOf(override)} carries on.` : "Then your hours apply.";
}

/** Each stored override's `id`, `name` and `text`, newest first. */
export function describeOverrides(saved, phone) {
  const overrides = withoutExpired(saved.values.overrides, phone.now);
  const inForce = overrideInForce(overrides, phone.now);
  return overrides.map((override) => {
    const span = describeSpan(override, inForce, phone);
    return {
      id: override.id,
      name: `${nameOf(override)} until ${formatEnd(override, phone)}`,
      text: `Your ${nameOf(override)} ${span}. ${describeSequel(override, saved, phone)}`.trim(),
    };
  });
}

/** True when, until `override` ends, calls would meet just what they do without it. */
function changesNothing(before, after, { endsAt }) {
  const flipsMeanwhile = (before.nextChangeAt ?? Infinity) < (endsAt ?? Infinity);
  return (
    before.open === after.open && before.nextChangeAt === after.nextChangeAt && !flipsMeanwhile
  );
}

function describeOlder(next, older, time) {
  const clauses = older.map((old) =>
    pauses(next, old)
      ? `pauses your ${nameOf(old)}, which then runs until ${formatEnd(old, time)}`
      : `ends your ${nameOf(old)}, which was to run until ${formatEnd(old, time)}`,
  );
  return clauses.length > 0 ? `It ${clauses.join(", and ")}.` : null;
}

function warnOfCallBack({ open }, { emergencyDialling, now }) {
  if (open || !isCallBackDue(emergencyDialling, now)) return null;
  const fate = open === false ? "would be rejected" : "might not ring";
  return `You called an emergency number. A call back to the work SIM ${fate}.`;
}

/** What confirming `override` would do to calls, to `older` overrides and to a `callBack`. */
export function previewOverride(override, saved, phone) {
  const older = withoutExpired(saved.values.overrides, phone.now);
  const after = outlookAfter({ overrides: withOverride(older, override) }, saved, phone);
  const already = changesNothing(workCallOutlook(saved, phone), after, override);
  return {
    effect: describePlan(after, phone, already),
    older: describeOlder(override, older, phone),
    callBack: warnOfCallBack(after, phone),
  };
}
