// The files that the app shares with the screening service. A read that fails gives undefined.
import { orElse } from "./faults";
import { DISK_LIMIT_MS, limited } from "./limit";
import CallScreening from "./screening";

/** Null when there is none. */
export const readCopy = () =>
  orElse("reading the copy", limited(CallScreening.readCopy(), DISK_LIMIT_MS));

export const writeCopy = (fields) => limited(CallScreening.publishCopy(fields), DISK_LIMIT_MS);

export const removeCopy = () => limited(CallScreening.removeCopy(), DISK_LIMIT_MS);

export const readJournal = () =>
  orElse("reading the journal", limited(CallScreening.readJournal()));

export const clearJournal = () => limited(CallScreening.clearJournal(), DISK_LIMIT_MS);

export const clearRecovery = () => limited(CallScreening.clearRecovery(), DISK_LIMIT_MS);
