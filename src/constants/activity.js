import { FailSafeIcon, RejectedIcon, RingingIcon } from "../assets/icons";

export const DECISIONS = {
  allowed: { label: "Allowed", tone: "green", Icon: RingingIcon },
  rejected: { label: "Rejected", tone: "red", Icon: RejectedIcon },
  failSafeAllowed: { label: "Fail-safe", tone: "amber", Icon: FailSafeIcon },
};

export const REASONS = {
  scheduleOpen: "Within working hours",
  scheduleClosed: "Outside working hours",
  overrideOpen: "Opened by override",
  overrideClosed: "Closed by override",
  notWorkLine: "Not the work line",
  unknownSim: "SIM not identified, so it rang",
  error: "Screening failed, so it rang",
};

/** By `isWorkLine`. */
export const CALL_LINES = { true: "Work line", false: "Private line", null: "Unknown line" };

export const FILTERS = [
  { value: "all", label: "All" },
  { value: "rejected", label: "Rejected" },
  { value: "failSafeAllowed", label: "Fail-safe" },
];
