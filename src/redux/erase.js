import { forgetFaults, succeeds } from "../api/faults";
import { clearJournal, clearRecovery, removeCopy } from "../api/serviceFiles";
import { deleteReportFile } from "../api/share";
import { removeRecord } from "../api/storage";
import { KEYS } from "../rules/records";

async function removeRecords() {
  for (const key of KEYS) await removeRecord(key);
  // The copy says that a reset is under way for as long as there is a record to come back.
  await removeCopy();
}

/** The steps of a reset after the first, which is to mark the copy. Each can be run again. */
export async function eraseEverything() {
  forgetFaults();
  const filesGone = [
    await succeeds("clearing the journal", clearJournal()),
    await succeeds("clearing the restart time", clearRecovery()),
    await succeeds("deleting the report file", deleteReportFile()),
  ].every(Boolean);
  return { filesGone, recordsGone: await succeeds("removing records", removeRecords()) };
}
