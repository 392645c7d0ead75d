// Every sentence that says whether work calls ring. Each is made from an outlook, so that no screen
// can call the line closed while a call would ring.
import { formatInstant, formatWhen } from "./labels";
import { isOverrideExpired } from "./override";
import { isUnscreened, lineState, outlookAfter, workCallOutlook } from "./outlook";
import { MINUTE } from "./time";

const EFFECTS = {
  open: "Work calls ring",
  closed: "Work calls are rejected",
  failSafe: "Every call rings",
  unknown: "Work calls may ring",
};

export const CAUSES = {
  notPublished: "Your settings did not reach call screening",
  unreadable: "Saved data could not be read",
  noWorkLine: "No work SIM is chosen",
  phonePermission: "The phone permission is off",
  role: "Call screening is off",
  simMissing: "Work SIM missing",
  emergency: "You called an emergency number",
  recentCalls: "Recent calls could not be screened",
  unchecked: "Could not check the phone",
};

export const OVERRIDE_ACTIONS = { open: "Open now", closed: "Close now" };

/** Labels have no seconds. Rounding towards closed, no call is rejected at a time shown as open. */
const roundEnd = (at, wasOpen) => (wasOpen ? Math.floor : Math.ceil)(at / MINUTE) * MINUTE;

export const describeEffect = (outlook) => EFFECTS[lineState(outlook)];

const describeNow = (outlook) =>
  `${describeEffect(outlook)} for now.${outlook.cause ? ` ${CAUSES[outlook.cause]}.` : ""}`;

const lastsUntilCancelled = ({ source }, override) =>
  source === "override" && override?.endsAt === null;

/** When the outlook flips, or null when nothing can be promised. */
export function describeChange(outlook, override, { zone, now }) {
  const { open, cause, nextChangeAt } = outlook;
  if (nextChangeAt !== null) {
    const when = formatWhen(zone, roundEnd(nextChangeAt, open), now);
    return open ? `Closes ${when}` : `Work calls ring again ${when}`;
  }
  if (cause) return null;
  return lastsUntilCancelled(outlook, override) ? "Until you cancel" : "No change ahead";
}

function describeEnd({ mode, endsAt }, { zone, now }) {
  if (endsAt === null) return "lasts until cancelled";
  return `ends ${formatWhen(zone, roundEnd(endsAt, mode === "open"), now)}`;
}

const nameOf = ({ mode }) => `“${OVERRIDE_ACTIONS[mode]}”`;

/** Says only how long a stored override runs. What it does is the outlook's to say. */
export function describeOverride(override, time) {
  if (override === null || isOverrideExpired(override, time.now)) return null;
  const { zone, now } = time;
  const { startsAt, endsAt } = override;
  const end = describeEnd(override, time);
  if (endsAt === null) {
    return `Your ${nameOf(override)} ${end}. On since ${formatInstant(zone, startsAt, now)}.`;
  }
  return startsAt > now
    ? `Your ${nameOf(override)} starts ${formatWhen(zone, startsAt, now)} and ${end}.`
    : `Your ${nameOf(override)} ${end}. Then your hours apply.`;
}

function describePlan(outlook, override, time) {
  const { open, cause, nextChangeAt } = outlook;
  const effect = describeEffect(outlook);
  if (cause && nextChangeAt === null) return describeNow(outlook);
  if (nextChangeAt === null) {
    const until = lastsUntilCancelled(outlook, override) ? " until you cancel" : ", day and night";
    return effect + until;
  }
  if (!open) return describeChange(outlook, override, time);
  return `${effect} until ${formatInstant(time.zone, roundEnd(nextChangeAt, open), time.now)}`;
}

/** True when, until `override` ends, calls would meet just what they do without it. */
function changesNothing(before, after, { endsAt }) {
  if (before.open !== after.open) return false;
  if (isUnscreened(after)) return true;
  if (after.cause === "unchecked" || after.cause === "recentCalls") return false;
  const flipsMeanwhile = (before.nextChangeAt ?? Infinity) < (endsAt ?? Infinity);
  return !flipsMeanwhile && before.nextChangeAt === after.nextChangeAt;
}

/** What confirming `override` would do: its `effect`, its `end`, and a `warning` or null. */
export function previewOverride(override, saved, phone) {
  const after = outlookAfter({ override }, saved, phone);
  const old = saved.values.override;
  const warnings = [
    changesNothing(workCallOutlook(saved, phone), after, override) &&
      `This changes nothing${isUnscreened(after) ? " for now" : ": calls meet the same without it"}.`,
    old &&
      !isOverrideExpired(old, phone.now) &&
      `It replaces your ${nameOf(old)}, which ${describeEnd(old, phone)}.`,
  ];
  return {
    effect: describePlan(after, override, phone),
    end: `This override ${describeEnd(override, phone)}.`,
    warning: warnings.filter(Boolean).join(" ") || null,
  };
}

const staysClosed = ({ open, nextChangeAt }) => open === false && nextChangeAt === null;

export const describeNoHours = (outlook) =>
  staysClosed(outlook)
    ? "No hours set — work line always closed"
    : `No hours set. ${describeNow(outlook)}`;

/** The warning before `changes` leave `subject`, the work line, with no hours. */
export function warnOfNoHours(subject, changes, saved, phone) {
  const after = outlookAfter({ ...changes, periods: [] }, saved, phone);
  return staysClosed(after)
    ? `With no hours set, every call to ${subject} is rejected, day and night.`
    : `${describeNow(after)} But with no hours set, ${subject} has no time at which it is sure to ring.`;
}
