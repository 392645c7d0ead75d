// Every sentence that says whether work calls ring. Each is made from an outlook, so that no screen
// can call the line closed while a call would ring.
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

const exception = ({ contactsRing }) => (contactsRing ? ", but saved contacts still ring" : "");

const effectOf = (outlook) => EFFECTS[lineState(outlook)];

export const describeEffect = (outlook) => effectOf(outlook) + exception(outlook);

export const describeNow = (outlook) =>
  `${effectOf(outlook)} for now${exception(outlook)}.${outlook.cause ? ` ${CAUSES[outlook.cause]}.` : ""}`;

export const lastsUntilCancelled = ({ override }) => override?.endsAt === null;

/** When the outlook flips, or null when nothing can be promised. */
export function describeChange(outlook, { zone, now }) {
  const { open, cause, nextChangeAt } = outlook;
  if (nextChangeAt !== null) {
    return `${open ? "Closes" : "Opens"} ${formatWhen(zone, nextChangeAt, now)}`;
  }
  if (cause) return null;
  return lastsUntilCancelled(outlook) ? "Until you cancel" : "No change ahead";
}

const staysClosed = ({ open, nextChangeAt }) => open === false && nextChangeAt === null;

export const describeNoHours = (outlook) =>
  staysClosed(outlook)
    ? `No hours set — work line always closed${exception(outlook)}`
    : `No hours set. ${describeNow(outlook)}`;

/** The warning before `changes` leave `subject`, the work line, with no hours. */
export function warnOfNoHours(subject, changes, saved, phone) {
  const after = outlookAfter({ ...changes, periods: [] }, saved, phone);
  const contactsRing = phone.contactsPermission === false;
  const rejected = `calls to ${subject} are rejected, day and night${exception({ contactsRing })}.`;
  return staysClosed(after)
    ? `With no hours set, ${rejected}`
    : `${describeNow(after)} Once that changes, with no hours set, ${rejected}`;
}
