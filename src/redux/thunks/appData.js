import { noteFault } from "../../api/faults";
import { clearJournal, markReset, readJournal, writeCopy } from "../../api/serviceFiles";
import { deleteReportFile } from "../../api/share";
import { removeRecord, writeRecord } from "../../api/storage";
import { OwnerMessage, refuseIf } from "../../rules/app/ownerMessage";
import { countCalls } from "../../rules/health/countCalls";
import { copyWithout } from "../../rules/storage/copy";
import { KEYS, touchesCopy } from "../../rules/storage/records";
import { IF_FULL, requireWritable, save } from "../commit";
import { eraseEverything } from "../erase";
import { loadSaved } from "../load";
import { selectIsOnboarded } from "../selectors";
import { exclusive } from "../turns";
import { refresh } from "./lifecycle";

export const finishOnboarding = () =>
  save("appState", ({ appState }) => ({ ...appState, onboardingDone: true }));

export const acknowledgeRestore = () =>
  save("appState", ({ appState: { restoredAt, ...appState } }) => appState);

/**
 * Makes a thunk that deletes data. `steps` resolves to whether it finished. A reload always
 * follows, so that the screens and the copy match what is left. If that reload can finish the job
 * itself, `isDone` tells whether it did.
 */
const erasing = (what, steps, isDone) => async (dispatch, getState) => {
  let finished = false;
  try {
    finished = await dispatch(exclusive(steps));
  } catch (fault) {
    if (fault instanceof OwnerMessage) throw fault;
    noteFault(what.toLowerCase(), fault);
  } finally {
    await dispatch(refresh());
  }
  if (!finished && !isDone?.(getState()))
    throw new OwnerMessage(`${what} did not finish. ${IF_FULL} and try again.`);
};

/**
 * Also deletes the report, which lists calls. The records are removed and not overwritten, because
 * a full store still allows that.
 */
export const clearActivity = () =>
  erasing("Clearing activity", async (dispatch, getState) => {
    const keys = ["report", "activity"];
    const [saved, journal] = await Promise.all([
      loadSaved([...keys, "recentCalls"]),
      readJournal(),
    ]);
    requireWritable(saved, keys);
    const { tally, isSure } = countCalls(saved, journal.text, getState().phone.sims);
    refuseIf(
      !isSure &&
        "The latest calls could not be counted, so nothing was changed. Try again, or see Health.",
    );
    await deleteReportFile();
    for (const key of keys) await removeRecord(key);
    // The tally must outlive the calls. It is written only now, when a full store may have room.
    const isUnsaved = tally !== saved.values.recentCalls;
    if (isUnsaved && !(await writeRecord("recentCalls", tally))) return false;
    // The journal goes last, because until here it may be the only record of some calls.
    await clearJournal();
    return true;
  });

/** Overwrites with defaults each of the `confirmed` keys that still cannot be read. */
export const discardUnreadable = (confirmed) =>
  erasing("Discarding the data", async () => {
    const saved = await loadSaved(KEYS);
    const { values, unreadable, copy } = saved;
    // The keys are unreadable by definition, so only the copy's status can forbid this.
    requireWritable({ copy, unreadable: [] }, confirmed);
    const keys = unreadable.filter((key) => confirmed.includes(key));
    // With its hours gone, a work line that stayed chosen would reject every call.
    const dropsWorkLine = keys.includes("periods");
    // The copy loses them first. If storage then erases itself, none of them is restored.
    const lost = dropsWorkLine ? ["workLine", ...keys] : keys;
    if (touchesCopy(lost) && !(await writeCopy(copyWithout(lost, saved)))) return false;
    if (dropsWorkLine && !(await writeRecord("workLine", null))) return false;
    if (keys.includes("report")) await deleteReportFile();
    for (const key of keys) if (!(await writeRecord(key, values[key]))) return false;
    return true;
  });

const isReset = (state) =>
  !["unchecked", "resetting"].includes(state.saved.copy.status) && !selectIsOnboarded(state);

/** Every call rings as soon as the reset's mark is set. */
export const resetApp = () =>
  erasing("The reset", () => markReset().then(eraseEverything), isReset);
