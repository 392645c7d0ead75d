import { forgetFaults, succeeds } from "../api/faults";
import { clearJournal, clearRecovery, removeCopy } from "../api/serviceFiles";
import { deleteReportFile } from "../api/share";
import { removeRecord } from "../api/storage";
import { KEYS } from "../rules/storage/records";

async function removeAll() {
  await clearJournal();
  await clearRecovery();
  await deleteReportFile();
  for (const key of KEYS) await removeRecord(key);
  // The reset's mark goes last. If any step above fails, the mark makes the next load try again.
  await removeCopy();
}

/**
 * Does the deleting of a reset, once its mark is set. It is safe to repeat. Resolves to whether
 * every step worked.
 */
export function eraseEverything() {
  forgetFaults();
  return succeeds("resetting", removeAll());
}
