export const SIMS = [
  {
    subscriptionId: 1,
    slotIndex: 0,
    carrierName: "Home Mobile",
    displayName: "Personal",
    numberSuffix: "0117",
    isEsim: false,
    iccId: "",
  },
  {
    subscriptionId: 2,
    slotIndex: 1,
    carrierName: "Trade Telecom",
    displayName: "Business",
    numberSuffix: "0199",
    isEsim: true,
    iccId: "",
  },
];

export const TONES = [
  { uri: "content://media/internal/audio/media/11", title: "Marimba" },
  { uri: "content://media/internal/audio/media/12", title: "Office bell" },
  { uri: "content://media/external/audio/media/13", title: "Deleted file", missing: true },
];

/** Everything that outlives the app, on a phone where it has just been installed. */
export const freshPhone = () => ({
  sims: SIMS,
  // The clock is `Date.now()` plus this.
  clockAhead: 0,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  phonePermission: false,
  contactsPermission: false,
  notifications: false,
  roleHeld: false,
  batteryExempt: false,
  systemDialler: true,
  doNotDisturb: false,
  // The phone takes a notification and plays nothing.
  toneMuted: false,
  mediaMuted: false,
  emergencyNumbers: ["112", "911"],
  locked: false,
  fault: null,
  copy: null,
  journal: [],
  recovery: null,
  // The latest emergency dialling, as `{ id, at, clockAt }`. `clockAt` stands in for the time since
  // boot: it moves when the clock is corrected, and is null after a restart.
  emergencyDialling: null,
  channels: {},
  trialChannel: null,
  sharedFile: null,
});
