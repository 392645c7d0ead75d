import { isolated } from "../app/outsideText";

/**
 * False for a work line that was restored from the copy while its SIM was away. Its slot and names
 * are then unknown.
 */
export const hasBeenSeen = ({ slotIndex }) => slotIndex >= 0;

export const slotName = (slotIndex) =>
  hasBeenSeen({ slotIndex }) ? `Slot ${slotIndex + 1}` : "Unknown slot";

export const simName = (sim) =>
  isolated(sim.displayName || sim.carrierName) ||
  (hasBeenSeen(sim) ? slotName(sim.slotIndex) : "Your work SIM");

export const simKind = (sim) => (sim.isEsim ? "eSIM" : "Physical SIM");

export const simDetails = ({ slotIndex, carrierName, numberSuffix }) =>
  [slotName(slotIndex), isolated(carrierName), numberSuffix && `ends in ${numberSuffix}`]
    .filter(Boolean)
    .join(" · ");
