import { newId } from "../../api/crypto";
import { refuseIf } from "../../rules/app/ownerMessage";
import { applyChange, changeProblem } from "../../rules/schedule/changes";
import { save } from "../commit";

/**
 * The periods after `change`. The hours may have changed while the save was queued, so this repeats
 * the screen's checks.
 */
export function checkedPeriods(periods, change, now, noHoursAgreed) {
  refuseIf(changeProblem(periods, change));
  const after = applyChange(periods, change, now, newId);
  const unasked = after.length === 0 && !noHoursAgreed;
  refuseIf(unasked && "That would leave the work line with no hours, so nothing was changed.");
  return after;
}

/** `change` is as in rules/schedule/changes.js. */
export const changeHours = (change, { noHoursAgreed } = {}) =>
  save("periods", ({ periods }, now) => checkedPeriods(periods, change, now, noHoursAgreed));
