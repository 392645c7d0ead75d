// Rebuilds stored records from the copy, which holds only what the service needs.
import { COPIED_KEYS, isRecord } from "./records";

/** The copy does not say which slot the work SIM is in, or what it is called. */
const UNSEEN_SIM = {
  slotIndex: -1,
  isEsim: false,
  carrierName: "",
  displayName: "",
  numberSuffix: null,
};

const withIds = (list, more) =>
  list.map((each, index) => ({ id: `restored ${index}`, ...each, ...more }));

/** A record for each of `keys` that the copy can restore. `now` stands in for the dates that it lacks. */
export function recordsInCopy({ values }, now, keys = COPIED_KEYS) {
  const { workLine, periods, overrides, ringtones } = values;
  const tones = ringtones.filter(({ toneUri }) => toneUri !== null);
  const records = {
    periods:
      (workLine || periods.length > 0) && withIds(periods, { createdAt: now, updatedAt: now }),
    overrides: overrides.length > 0 && withIds(overrides),
    ringtones:
      tones.length > 0 && tones.map((tone) => ({ ...tone, toneTitle: null, chosenAt: now })),
    workLine: workLine && { ...UNSEEN_SIM, ...workLine, chosenAt: now },
  };
  return Object.fromEntries(
    Object.entries(records).filter(
      ([key, value]) => keys.includes(key) && value && isRecord(key, value),
    ),
  );
}

const ANY_TIME = 0;

/** The keys of the records that the copy can restore. */
export const restorableKeys = (copy) => Object.keys(recordsInCopy(copy, ANY_TIME));
