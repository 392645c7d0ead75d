import { shallowEqual } from "react-redux";
import { readPhone } from "../../api/phone";
import CallScreening from "../../api/screening";
import { readRecords, writeRecord } from "../../api/storage";
import { mergeJournal } from "../../rules/activity";
import { isOverrideExpired } from "../../rules/override";
import { KEYS } from "../../rules/records";
import { commit, exclusive } from "../commit";
import { publishOrWithdraw, publishTones } from "../publish";
import { selectHealth } from "../selectors";
import { phoneRead } from "../slice/phoneSlice";
import { copyHeld, recordsRead, writeEnded } from "../slice/savedSlice";

async function dropExpiredOverride(dispatch, { saved, phone }) {
  if (!isOverrideExpired(saved.values.override, phone.now)) return;
  const dropped = ({ override }, { now }) => (isOverrideExpired(override, now) ? null : override);
  // An expired override decides nothing, and Health reports a write that fails.
  await commit(dispatch, "override", dropped).catch(() => {});
}

/** Stores what the app has found out for itself. The copy holds none of it. */
async function writeFindings(dispatch, state, stored) {
  const { activity, appState } = state.saved.values;
  const findings = { activity, appState, health: selectHealth(state) };
  const writes = Object.entries(findings)
    .filter(
      ([key, value]) =>
        !shallowEqual(value, stored.values[key]) && !stored.unreadable.includes(key),
    )
    .map(([key, value]) => writeRecord(key, value));
  const failed = (await Promise.allSettled(writes)).some(({ status }) => status === "rejected");
  dispatch(writeEnded({ failed }));
}

/** Reads storage, republishes the copy, and takes in the phone and the journal. */
export async function reload(dispatch, getState) {
  const stored = await readRecords(KEYS);
  const held = await publishOrWithdraw(stored);
  await publishTones(stored.values.ringtones);
  const [phone, journal] = await Promise.all([
    readPhone(),
    // The service keeps its entries, so the next reload gets them.
    CallScreening.readJournal().catch(() => ""),
  ]);

  const { activity, appState } = stored.values;
  const values = {
    ...stored.values,
    activity: mergeJournal(activity, journal),
    appState: {
      ...appState,
      timezone: phone.zone.id,
      lastBootRecoveryAt: phone.recovery?.at ?? appState.lastBootRecoveryAt,
    },
  };
  dispatch(recordsRead({ values, unreadable: stored.unreadable }));
  dispatch(copyHeld(held));
  dispatch(phoneRead(phone));

  await writeFindings(dispatch, getState(), stored);
  await dropExpiredOverride(dispatch, getState());
}

/** On start, on resume, and when the phone reports a change. */
export const refresh = () => exclusive(reload);

/** As time passes with the app open. */
export const tick = () =>
  exclusive(async (dispatch, getState) => {
    dispatch(phoneRead(await readPhone()));
    await dropExpiredOverride(dispatch, getState());
  });
