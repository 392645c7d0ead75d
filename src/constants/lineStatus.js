import { FailSafeIcon, RejectedIcon, RingingIcon } from "../assets/icons";
import { HERO } from "../assets/theme/colors";

export const LINE_STATES = {
  open: { word: "Open", effect: "Work calls ring", Icon: RingingIcon, ...HERO.open },
  closed: { word: "Closed", effect: "Work calls are rejected", Icon: RejectedIcon, ...HERO.closed },
  failSafe: { word: "Open", effect: "Every call rings", Icon: FailSafeIcon, ...HERO.failSafe },
};

export const SOURCES = { schedule: "Schedule", override: "Override", failSafe: "Fail-safe" };

export const FAIL_SAFE_CAUSES = {
  notPublished: "Your settings did not reach call screening",
  unreadable: "Saved data could not be read",
  noWorkLine: "No work SIM is chosen",
  phonePermission: "The phone permission is off",
  role: "Call screening is off",
  simsUnreadable: "The phone did not list its SIMs",
  simMissing: "Work SIM missing",
};

export const OVERRIDE_MODES = [
  { value: "open", label: "Open" },
  { value: "closed", label: "Close" },
];

export const OVERRIDE_ENDS = {
  nextChange: "Until the next scheduled change",
  oneHour: "For 1 hour",
  chosen: "Until a chosen time",
  manual: "Until cancelled",
};
