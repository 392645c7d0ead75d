import { useSelector } from "react-redux";
import {
  selectAreHoursUnreadable,
  selectHasNoHours,
  selectOutlook,
  selectPhone,
  selectShifts,
} from "../../redux/selectors";
import { nightInto, startingOn } from "../../rules/schedule/shifts";
import { describeNoHours } from "../../rules/status/sentences";
import { WEEKDAYS, weekdayAt } from "../../rules/time/clock";
import { zoneName } from "../../rules/time/labels";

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
