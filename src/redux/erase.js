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
  // The mark goes last, so that it stays for as long as there is anything to come back.
  await removeCopy();
}

/** The steps of a reset after its mark. They can be run again. Resolves to whether all worked. */
export function eraseEverything() {
  forgetFaults();
  return succeeds("resetting", removeAll());
}
