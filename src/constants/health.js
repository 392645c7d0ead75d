export const HEALTH_STATES = {
  pass: { word: "Pass", summary: "All good", tint: "green" },
  warn: { word: "Warning", summary: "Worth a look", tint: "amber" },
  fail: { word: "Fail", summary: "Needs fixing", tint: "red" },
};

/**
 * What the button of each check does. It goes to a `route` of the app, or to Android as
 * hooks/health/useFix.js describes. Saved data has a notice with buttons of its own.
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

/** Causes that call for another button than the usual one. Null means no button. */
const CAUSE_FIXES = { untested: null, notAsked: { settings: "defaultApps" } };

export const fixFor = ({ key, cause }) => (cause in CAUSE_FIXES ? CAUSE_FIXES[cause] : FIXES[key]);
