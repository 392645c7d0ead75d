import { now } from "../../api/clock";
import { orElse } from "../../api/faults";
import { readFacts, readTime } from "../../api/phone";
import { readJournal } from "../../api/serviceFiles";
import { KEYS } from "../../rules/storage/records";
import { deleteStrayReportFile, tidyUp, withFindings, writeFindings } from "../findings";
import { loadSaved } from "../load";
import { republish } from "../publish";
import { selectIsReady } from "../selectors";
import { factsRead, timeRead } from "../slice/phoneSlice";
import { savedRead } from "../slice/savedSlice";
import { exclusive } from "../turns";
import { syncTones } from "./ringtones";

let readings = 0;

/** Runs outside the queue of saves, so that a slow phone delays no save. */
function readPhone(dispatch) {
  const reading = (readings += 1);
  return Promise.all([
    readTime().then((time) => dispatch(timeRead(time))),
    readFacts().then((facts) => dispatch(factsRead({ ...facts, reading }))),
  ]);
}

/** Reads storage, republishes the copy, and merges `journal` into Activity. */
const reload = (journal) =>
  exclusive(async (dispatch, getState) => {
    const saved = await loadSaved(KEYS);
    const copy = await republish(saved);
    const isStale = journal.isStale();
    const { values, unsure } = isStale
      ? saved
      : withFindings(saved, journal.text, getState().phone);
    const journalUnreadable = journal.text === undefined;
    dispatch(savedRead({ ...saved, copy, values, journalUnreadable, now: now() }));

    if (isStale || !selectIsReady(getState())) return;
    // The screens are already up to date, so a fault from here on is only noted for the report.
    await orElse("storing findings", writeFindings(dispatch, getState(), saved, unsure));
    await deleteStrayReportFile(saved);
    await tidyUp(dispatch, getState());
  });

/** Reads everything again. It runs on start, on resume, and when the phone reports a change. */
export const refresh = () => async (dispatch) => {
  const [journal] = await Promise.all([readJournal(), readPhone(dispatch)]);
  await dispatch(reload(journal));
  await dispatch(syncTones());
};

/** Reads the clock and the phone again as time passes with the app open. */
export const tick = () => async (dispatch, getState) => {
  await readPhone(dispatch);
  await dispatch(exclusive(() => tidyUp(dispatch, getState())));
};
