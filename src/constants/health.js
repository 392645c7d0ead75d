export const HEALTH_STATES = {
  pass: { word: "Pass", summary: "All good", tint: "green" },
  warn: { word: "Warning", summary: "Worth a look", tint: "amber" },
  fail: { word: "Fail", summary: "Needs fixing", tint: "red" },
};

/**
 * What each check's button does: goes to a `route` of ours, or see hooks/health/useFix.js. Saved
 * data has no row, and its notice has its own buttons.
 */
export const FIXES = {
  phonePermission: { request: "phonePermission", settings: "app" },
  contactsPermission: { request: "contactsPermission", settings: "app" },
  role: { request: "roleHeld", settings: "defaultApps" },
  workSim: { route: "SimPicker", label: "Choose SIM" },
  recentCalls: { route: "Diagnostics", params: { create: true }, label: "Make a report" },
  battery: { settings: "battery" },
  bootRecovery: { settings: "defaultApps" },
  dialler: { settings: "defaultApps" },
  tones: { route: "Ringtones", label: "See why" },
};

/** By a check's `cause`, where that calls for another button than its usual one, or for none. */
const CAUSE_FIXES = { untested: null, notAsked: { settings: "defaultApps" } };

export const fixFor = ({ key, cause }) => (cause in CAUSE_FIXES ? CAUSE_FIXES[cause] : FIXES[key]);
