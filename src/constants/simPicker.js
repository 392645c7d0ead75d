import { SECOND_SIM_NEEDED } from "../rules/sims/identity";
import { FIXES } from "./health";

export const PICKER_OBSTACLES = {
  phonePermission: {
    title: "The phone permission is off",
    text: "The app needs it to see your SIMs.",
    fix: FIXES.phonePermission,
  },
  simsUnchecked: {
    title: "Could not check your SIMs",
    text: "Check that both are turned on, then come back.",
    fix: { settings: "network" },
  },
  oneSim: {
    title: SECOND_SIM_NEEDED,
    text: "Insert or turn on another SIM, then come back.",
    fix: { settings: "network" },
  },
};
