import CallScreening from "../../api/screening";
import { deleteReportFile } from "../../api/share";
import { readRecords, removeRecord, writeRecord } from "../../api/storage";
import { OwnerMessage } from "../../rules/ownerMessage";
import { KEYS } from "../../rules/records";
import { exclusive, save } from "../commit";
import { reload } from "./lifecycle";

export const finishOnboarding = () =>
  save("appState", ({ appState }) => ({ ...appState, onboardingDone: true }));

export const clearActivity = () =>
  save("activity", async () => {
    await CallScreening.clearJournal();
    return [];
  });

/** However far `steps` get, the screens and the copy then follow what storage holds. */
const thenReload = (failure, steps) =>
  exclusive(async (dispatch, getState) => {
    try {
      await steps();
    } catch {
      throw new OwnerMessage(failure);
    } finally {
      await reload(dispatch, getState);
    }
  });

/** Overwrites those of the confirmed keys that still cannot be read. */
export const discardUnreadable = (confirmed) =>
  thenReload("Could not discard the data. Free some storage and try again.", async () => {
    const { values, unreadable } = await readRecords(KEYS);
    const keys = unreadable.filter((key) => confirmed.includes(key));
    // With its hours gone, a work line that stayed chosen would reject every call.
    if (keys.includes("periods")) await removeRecord("workLine");
    if (keys.includes("report")) deleteReportFile();
    for (const key of keys) await writeRecord(key, values[key]);
  });

export const resetApp = () =>
  thenReload("The reset did not finish. Try again.", async () => {
    await CallScreening.removeCopy();
    await CallScreening.clearJournal();
    for (const key of KEYS) await removeRecord(key);
    deleteReportFile();
  });
