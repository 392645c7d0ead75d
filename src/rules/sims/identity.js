export const SECOND_SIM_NEEDED = "A second active SIM is needed";

export const canPickFrom = (sims) => sims?.length >= 2;

/**
 * Replaces a SIM's raw ICCID with its hash. Android usually gives a blank one. That gets no hash,
 * because it would match every SIM.
 */
export async function withIccIdHash({ iccId, ...sim }, sha256) {
  return { ...sim, iccIdHash: iccId?.trim() ? await sha256(iccId) : null };
}

/** Some phones give every SIM the same placeholder ICCID. */
export const isSharedHash = (iccIdHash, sims) =>
  Boolean(iccIdHash) && sims.filter((sim) => sim.iccIdHash === iccIdHash).length > 1;

/**
 * The picked SIM as it is stored. A hash that two SIMs share is dropped, or it would match the
 * private SIM once the work SIM is off.
 */
export const identityOf = (sim, sims) =>
  isSharedHash(sim.iccIdHash, sims) ? { ...sim, iccIdHash: null } : sim;

/**
 * The active SIM that is the work line, or null. Slot and carrier are not used, because both can
 * change.
 */
export function findWorkSim({ subscriptionId, iccIdHash }, sims) {
  const sameCard = sims.filter((sim) => iccIdHash !== null && sim.iccIdHash === iccIdHash);
  if (sameCard.length === 1) return sameCard[0];

  const sim = sims.find((candidate) => candidate.subscriptionId === subscriptionId);
  if (!sim) return null;
  const otherCard = iccIdHash !== null && sim.iccIdHash !== null && sim.iccIdHash !== iccIdHash;
  return otherCard ? null : sim;
}
