// What the override sheet shows. Its `choice` is as in ends.js, with no `endKind` until a row is
// ticked. `choice.chosenAt` is when the owner last changed it.
import { isCallBackDue } from "../status/emergency";
import { outlookAfter, workCallOutlook } from "../status/outlook";
import { describeChange, describeNow, lastsUntilCancelled } from "../status/sentences";
import { formatWhen } from "../time/labels";
import { withDefaultTime } from "./chosenTime";
import { describeCosts } from "./costs";
import { ENDS, END_KINDS, confirmedAt, overrideProblem, startOverride } from "./ends";
import { withOverride } from "./overrides";

export const overrideContext = ({ values }, { emergencyDialling, zone, now }) => ({
  periods: values.periods,
  overrides: values.overrides,
  emergencyDialling,
  zone,
  now,
});

/** True when the outlook cannot say when calls will next open or close. */
const isUncertain = ({ cause }) => cause !== null && cause !== "emergency";

const isSameOutlook = (a, b) => a.open === b.open && a.nextChangeAt === b.nextChangeAt;

function describeOwnEnd({ mode, endsAt }, { zone, now }) {
  if (endsAt === null) return "Ends when you cancel";
  return `Ends ${formatWhen(zone, endsAt, now, mode === "open")}`;
}

function describeRealChange(outlook, phone) {
  if (!lastsUntilCancelled(outlook)) return describeChange(outlook, phone);
  return `${outlook.open ? "Closes" : "Opens"} only after you cancel`;
}

/** What confirming `override` would do. `before` is the outlook without it. */
function describeOutcome(override, { alwaysOffered, isTicked }, before, saved, phone) {
  const context = overrideContext(saved, phone);
  const overrides = withOverride(context, override);
  const after = outlookAfter({ overrides }, saved, phone);
  const costs = isTicked ? describeCosts(override, overrides, context) : null;
  // The first of the overrides is an older one when the new one is not stored.
  if (isUncertain(after))
    return { after, offered: true, text: describeOwnEnd(overrides[0], phone), warning: costs };

  const already = isSameOutlook(before, after) ? `Already ${override.mode}` : null;
  if (already && !alwaysOffered) return { after, offered: false, text: already, warning: null };
  return {
    after,
    offered: true,
    text: describeRealChange(after, phone),
    warning: costs ?? (already && `${already}, so this alters no call.`),
  };
}

function warnOfCallBack({ open }, { emergencyDialling, now }) {
  if (open || !isCallBackDue(emergencyDialling, now)) return null;
  const fate = open === false ? "would be rejected" : "might not ring";
  return `You called an emergency number. A call back to the work SIM ${fate}.`;
}

/**
 * The note above the rows. It says why calls may not follow the override, and warns about a call
 * back.
 */
function describeCaveats(outlook, phone) {
  const caveats = [
    isUncertain(outlook) && describeNow(outlook),
    outlook.contactsRing && "Saved contacts still ring, because the contacts permission is off.",
    warnOfCallBack(outlook, phone),
  ];
  return caveats.filter(Boolean).join(" ") || null;
}

/**
 * The sheet's `rows`, the `ticked` one if any, and a `note` to go above them. A row has the
 * `override` that Confirm would save, its `text`, a `warning` to show when it is ticked, and whether
 * it is `offered`. A row whose end cannot be saved has a `problem` in place of the words.
 */
export function describeSheet(choice, saved, phone) {
  const before = workCallOutlook(saved, phone);
  const rows = END_KINDS.map((endKind) => {
    const isTicked = endKind === choice.endKind;
    // The ticked end is worked out as of the tick, so that it does not roll on once it has passed.
    const now = isTicked ? choice.chosenAt : phone.now;
    const context = overrideContext(saved, { ...phone, now });
    const filled = withDefaultTime({ ...choice, endKind }, context);
    const override = confirmedAt(startOverride(filled, context), phone.now);
    const problem = overrideProblem(override, phone);
    const { label, alwaysOffered } = ENDS[endKind];
    const outcome = problem
      ? { offered: true }
      : describeOutcome(override, { alwaysOffered, isTicked }, before, saved, phone);
    return { endKind, label, override, problem, ...outcome };
  });
  // The caveats do not depend on the end, so any row that can be saved will give them.
  const { after } = rows.find(({ problem }) => !problem);
  return {
    rows,
    ticked: rows.find(({ endKind, offered }) => offered && endKind === choice.endKind) ?? null,
    note: describeCaveats(after, phone),
  };
}
