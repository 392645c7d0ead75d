export const SECOND_SIM_NEEDED = "A second active SIM is needed";

export const canPickFrom = (sims) => sims?.length >= 2;

/** Swaps a raw ICCID for its hash. Android blanks it, and a blank's hash would match every SIM. */
export async function withIccIdHash({ iccId, ...sim }, sha256) {
  return { ...sim, iccIdHash: iccId?.trim() ? await sha256(iccId) : null };
}

/** Some phones give every SIM the same placeholder ICCID. */
export const isSharedHash = (iccIdHash, sims) =>
  Boolean(iccIdHash) && sims.filter((sim) => sim.iccIdHash === iccIdHash).length > 1;

/** What to store of a picked SIM. A shared hash would find the private SIM once this one is off. */
export const identityOf = (sim, sims) =>
  isSharedHash(sim.iccIdHash, sims) ? { ...sim, iccIdHash: null } : sim;

/** The active SIM that is the work line. Slot and carrier identify nothing. */
export function findWorkSim({ subscriptionId, iccIdHash }, sims) {
  const sameCard = sims.filter((sim) => iccIdHash !== null && sim.iccIdHash === iccIdHash);
  if (sameCard.length === 1) return sameCard[0];

  const sim = sims.find((candidate) => candidate.subscriptionId === subscriptionId);
  if (!sim) return null;
  const otherCard = iccIdHash !== null && sim.iccIdHash !== null && sim.iccIdHash !== iccIdHash;
  return otherCard ? null : sim;
}
