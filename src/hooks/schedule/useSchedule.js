import { useSelector } from "react-redux";
import {
  selectAreHoursUnreadable,
  selectHasNoHours,
  selectOutlook,
  selectPhone,
  selectShifts,
} from "../../redux/selectors";
import { zoneName } from "../../rules/labels";
import { describeNoHours } from "../../rules/sentences";
import { nightInto, startingOn } from "../../rules/shifts";
import { WEEKDAYS, weekdayAt } from "../../rules/time";

export default function useSchedule() {
  const shifts = useSelector(selectShifts);
  const isEmpty = useSelector(selectHasNoHours);
  const isUnreadable = useSelector(selectAreHoursUnreadable);
  const outlook = useSelector(selectOutlook);
  const { zone, now } = useSelector(selectPhone);
  return {
    days: WEEKDAYS.map((weekday) => ({
      weekday,
      shifts: startingOn(shifts, weekday),
      night: nightInto(shifts, weekday),
    })),
    isUnreadable,
    today: weekdayAt(zone, now),
    zone: zoneName(zone),
    noHours: isEmpty ? describeNoHours(outlook) : null,
  };
}
