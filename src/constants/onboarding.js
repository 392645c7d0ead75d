import { PhoneIcon, RoleIcon, ScheduleIcon } from "../assets/icons";

/** `needs` maps what a step asks for to what happens without it. */
export const ONBOARDING_STEPS = [
  {
    Icon: ScheduleIcon,
    title: "Give your work number working hours",
    points: [
      "Outside your hours, calls to the work SIM are rejected. Your carrier may send them to voicemail.",
      "Your private SIM rings as usual.",
      "When the app is in doubt, the call rings.",
      "Everything stays on this phone.",
    ],
    needs: {},
  },
  {
    Icon: PhoneIcon,
    title: "Allow phone and contacts",
    points: [
      "Phone access shows which SIM is ringing, and the end of each SIM's number.",
      "Android screens calls from saved contacts only with contacts access. The app never reads them.",
    ],
    action: "Allow access",
    needs: {
      phonePermission:
        "Without the phone permission the app cannot tell which SIM rings, so every call rings.",
      contactsPermission:
        "Without the contacts permission, saved contacts still ring outside your hours.",
    },
    settings: "app",
  },
  {
    Icon: RoleIcon,
    title: "Turn on call screening",
    points: [
      "Choose Work Line as your caller ID and spam app. Your Phone app stays as it is, but its own spam blocking may stop, on both SIMs.",
      "On the work SIM, hidden callers count as work calls.",
      "For 24 hours after you call an emergency number, the app lets every call ring. Home says so when it does.",
    ],
    action: "Turn on screening",
    needs: {
      roleHeld:
        "With call screening off, every call rings. Choose Work Line as the caller ID and spam app.",
    },
    settings: "defaultApps",
  },
];
