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
  network: { title: "Settings: SIMs", switches: { "Turn on both SIMs": { sims: SIMS } } },
};

export async function openSystemScreen(phone, name) {
  const { title, switches } = SCREENS[name];
  phone.change(switches[await phone.ask(title, [...Object.keys(switches), "Back"])]);
  phone.emit("resume");
}
