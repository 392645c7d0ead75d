// Sentences that say whether work calls ring now. Each is made from an outlook, so that none calls
// the line closed while a call would ring.
import { formatWhen } from "../time/labels";
import { lineState, outlookAfter } from "./outlook";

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

const contactsCaveat = ({ contactsRing }) =>
  contactsRing ? ", but saved contacts still ring" : "";

const effectOf = (outlook) => EFFECTS[lineState(outlook)];

export const describeEffect = (outlook) => effectOf(outlook) + contactsCaveat(outlook);

export const describeNow = (outlook) =>
  `${effectOf(outlook)} for now${contactsCaveat(outlook)}.${outlook.cause ? ` ${CAUSES[outlook.cause]}.` : ""}`;

export const lastsUntilCancelled = ({ override }) => override?.endsAt === null;

/** Says when the line next opens or closes. Null when the outlook cannot promise that. */
export function describeChange(outlook, { zone, now }) {
  const { open, cause, nextChangeAt } = outlook;
  if (nextChangeAt !== null) {
    return `${open ? "Closes" : "Opens"} ${formatWhen(zone, nextChangeAt, now, open)}`;
  }
  if (cause) return null;
  return lastsUntilCancelled(outlook) ? "Until you cancel" : "No change ahead";
}

const staysClosed = ({ open, nextChangeAt }) => open === false && nextChangeAt === null;

export const describeNoHours = (outlook) =>
  staysClosed(outlook)
    ? `No hours set — work line always closed${contactsCaveat(outlook)}`
    : `No hours set. ${describeNow(outlook)}`;

/**
 * The warning to show before `changes` are saved with no hours. `subject` is how to name the work
 * line.
 */
export function warnOfNoHours(subject, changes, saved, phone) {
  const after = outlookAfter({ ...changes, periods: [] }, saved, phone);
  const contactsRing = phone.contactsPermission === false;
  const rejected = `calls to ${subject} are rejected, day and night${contactsCaveat({ contactsRing })}.`;
  return staysClosed(after)
    ? `With no hours set, ${rejected}`
    : `${describeNow(after)} Once that changes, with no hours set, ${rejected}`;
}
