// Stored overrides are a list, newest first. Each one ends later than all that are newer.
import { isCallBackDue } from "../status/emergency";

export const OVERRIDE_MODES = ["open", "closed"];

/**
 * Identifies an override by what it does. Its stored id would not serve, because the copy holds no
 * ids, and an override that is restored from the copy gets a new one.
 */
export const overrideKey = ({ mode, startsAt, endsAt }) => `${mode} ${startsAt} ${endsAt}`;

export const isOverrideActive = ({ startsAt, endsAt }, now) =>
  endsAt === null || (startsAt <= now && now < endsAt);

export const isOverrideExpired = ({ endsAt }, now) => endsAt !== null && endsAt <= now;

export const withoutExpired = (overrides, now) =>
  overrides.filter((override) => !isOverrideExpired(override, now));

export const withoutOverride = (overrides, key) =>
  overrides.filter((override) => overrideKey(override) !== key);

export const overrideInForce = (overrides, now) =>
  overrides.find((override) => isOverrideActive(override, now)) ?? null;

/**
 * Whether every call rings because of an emergency dialling. An override that was confirmed after
 * the dialling holds its id in `knownDialling`, and takes over while it is in force.
 */
export const awaitsCallBack = ({ overrides, emergencyDialling }, at) =>
  isCallBackDue(emergencyDialling, at) &&
  overrideInForce(overrides, at)?.knownDialling !== emergencyDialling.id;

/** The override in force, unless an emergency dialling outranks it. */
export const decidingOverride = (plan, at) =>
  awaitsCallBack(plan, at) ? null : overrideInForce(plan.overrides, at);

const outlasts = (one, other) => (one.endsAt ?? Infinity) > (other.endsAt ?? Infinity);

/**
 * The plan's overrides once a new one is confirmed. It changes nothing after its own end, so each
 * older override that outlasts it is only paused. The exception is the one whose key is `replaces`.
 * Neither that field nor `lasts` is stored.
 */
export function withOverride({ overrides, emergencyDialling }, { replaces, lasts, ...added }) {
  const paused = withoutOverride(overrides, replaces).filter((old) => outlasts(old, added));
  const beneath = { overrides: paused.slice(0, 1), emergencyDialling };
  const isNeedless = decidingOverride(beneath, added.startsAt)?.mode === added.mode;
  return isNeedless ? paused : [added, ...paused];
}
