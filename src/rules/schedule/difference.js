// What a change does to the week. The editor's and Copy day's words and questions all come from
// here, and so from the week before and after, whatever the owner meant to do.
import { isNight, joinShifts, lengthOf, splitShift, uncoveredParts, without } from "./shifts";

/** A night this long is more likely a slip between AM and PM than a shift. */
const LONG_NIGHT_MINUTES = 16 * 60;

/**
 * `leavesNoHours` is true when the week is empty after the change. The rest are lists of shifts:
 *
 *   removed     Shifts that are no longer stored. Others may keep their minutes open.
 *   added       Shifts that are newly stored.
 *   closed      The minutes that are open before and closed after.
 *   joined      New nights that the owner did not enter. They come of hours that meet at midnight.
 *   longNights  Long nights that are new.
 */
export function weekDifference(periods, change) {
  const going = change.remove.flatMap(splitShift);
  const after = [...without(periods, going), ...change.add.flatMap(splitShift)];
  const [shiftsBefore, shiftsAfter] = [periods, after].map(joinShifts);

  const kept = shiftsBefore.filter((shift) => without(splitShift(shift), after).length === 0);
  const added = joinShifts(without(after, kept.flatMap(splitShift)));
  const newNights = without(shiftsAfter, shiftsBefore).filter(isNight);
  const removed = without(shiftsBefore, kept);
  const closingPartsOf = (shift) =>
    splitShift(shift).flatMap((period) => uncoveredParts(period, after));
  return {
    removed,
    added,
    closed: removed.flatMap((shift) => joinShifts(closingPartsOf(shift))),
    joined: without(newNights, change.add),
    longNights: newNights.filter((night) => lengthOf(night) >= LONG_NIGHT_MINUTES),
    leavesNoHours: after.length === 0,
  };
}
