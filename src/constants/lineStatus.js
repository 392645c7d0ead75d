import { FailSafeIcon, RejectedIcon, RingingIcon, UnknownIcon } from "../assets/icons";
import { HERO } from "../assets/theme/colors";

/**
 * The look of the status card for each `lineState`. Its sentences are in rules/status/sentences.js.
 */
export const LINE_STATES = {
  open: { word: "Open", Icon: RingingIcon, ...HERO.open },
  closed: { word: "Closed", Icon: RejectedIcon, ...HERO.closed },
  failSafe: { word: "Open", Icon: FailSafeIcon, ...HERO.failSafe },
  unknown: { word: "Unknown", Icon: UnknownIcon, ...HERO.unknown },
};

export const SOURCES = {
  schedule: "Schedule",
  override: "Override",
  failSafe: "Fail-safe",
  unknown: "Not confirmed",
};

export const MODE_LABELS = { open: "Open", closed: "Close" };
