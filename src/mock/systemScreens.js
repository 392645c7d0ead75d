import { SIMS } from "./fixtures";

// Each of Android's settings screens, cut down to the switches that mend something.
const SCREENS = {
  app: {
    title: "Settings: Work Line",
    switches: {
      "Allow Phone": { phonePermission: true },
      "Allow Contacts": { contactsPermission: true },
      "Allow Notifications": { notifications: true },
    },
  },
  defaultApps: {
    title: "Settings: Default apps",
    switches: {
      "Caller ID and spam: Work Line": { roleHeld: true },
      "Phone app: system dialler": { systemDialler: true },
    },
  },
  battery: {
    title: "Settings: Battery optimisation",
    switches: { "Do not optimise Work Line": { batteryExempt: true } },
  },
  notifications: {
    title: "Settings: Work Line notifications",
    switches: { "Allow, with sound": { notifications: true, toneMuted: false } },
  },
  sound: {
    title: "Settings: Sound",
    switches: { "Turn off Do Not Disturb": { doNotDisturb: false } },
  },
  network: { title: "Settings: SIMs", switches: { "Turn on both SIMs": { sims: SIMS } } },
};

export async function openSystemScreen(phone, name) {
  const { title, switches } = SCREENS[name];
  phone.change(switches[await phone.ask(title, [...Object.keys(switches), "Back"])]);
  phone.emit("resume");
}

const PERMISSION_QUESTIONS = {
  phonePermission: "Allow Work Line to make and manage phone calls?",
  contactsPermission: "Allow Work Line to access your contacts?",
  notifications: "Allow Work Line to send you notifications?",
};

export async function askForPermission(phone, name) {
  if (phone.state[name]) return;
  const answer = await phone.ask(PERMISSION_QUESTIONS[name], ["Allow", "Don't allow"]);
  phone.change({ [name]: answer === "Allow" });
}
