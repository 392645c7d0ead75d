export const HEALTH_STATES = {
  pass: { word: "Pass", summary: "All good", tone: "green" },
  warn: { word: "Warning", summary: "Worth a look", tone: "amber" },
  fail: { word: "Fail", summary: "Needs fixing", tone: "red" },
};

/** What each check's button does: see hooks/health/useFix.js. */
export const FIXES = {
  phonePermission: { request: "phonePermission", settings: "app" },
  contactsPermission: { request: "contactsPermission", settings: "app" },
  role: { request: "roleHeld", settings: "defaultApps" },
  workSim: { route: "SimPicker" },
  battery: { settings: "battery" },
  bootRecovery: { settings: "defaultApps" },
  dialler: { settings: "defaultApps" },
};
