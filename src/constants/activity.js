import { FailSafeIcon, RejectedIcon, RingingIcon } from "../assets/icons";

export const DECISIONS = {
  allowed: { label: "Allowed", tint: "green", Icon: RingingIcon },
  rejected: { label: "Rejected", tint: "red", Icon: RejectedIcon },
  failSafeAllowed: { label: "Fail-safe", tint: "amber", Icon: FailSafeIcon },
};

export const REASONS = {
  scheduleOpen: "Within working hours",
  scheduleClosed: "Outside working hours",
  overrideOpen: "Opened by override",
  overrideClosed: "Closed by override",
  notWorkLine: "Always rings",
  unknownSim: "SIM not identified, so it rang",
  error: "Screening failed, so it rang",
  notAsked: "Android did not ask the app, so it rang",
  emergency: "Could be emergency services, so it rang",
};

/** The name of a call's line, by its `isWorkLine`. */
export const CALL_LINES = { true: "Work line", false: "Private line", null: "Unknown line" };

export const FILTERS = [
  {
    value: "all",
    label: "All",
    empty: {
      title: "No work calls yet",
      text: "Each call shows up here, with what happened and why.",
    },
  },
  {
    value: "rejected",
    label: "Rejected",
    empty: { title: "No rejected calls", text: "Choose All to see every call." },
  },
  {
    value: "failSafeAllowed",
    label: "Fail-safe",
    empty: {
      title: "No fail-safe calls",
      text: "These are calls that rang because the app was in doubt.",
    },
  },
];
