import { useSelector } from "react-redux";
import { selectHasNoHours, selectOutlook, selectPhone, selectValue } from "../../redux/selectors";
import { zoneName } from "../../rules/labels";
import { periodsOn } from "../../rules/periods";
import { describeNoHours } from "../../rules/sentences";
import { WEEKDAYS, weekdayAt } from "../../rules/time";

export default function useSchedule() {
  const periods = useSelector(selectValue("periods"));
  const isEmpty = useSelector(selectHasNoHours);
  const outlook = useSelector(selectOutlook);
  const { zone, now } = useSelector(selectPhone);
  return {
    days: WEEKDAYS.map((weekday) => ({ weekday, periods: periodsOn(periods, weekday) })),
    today: weekdayAt(zone, now),
    zone: zoneName(zone),
    noHours: isEmpty ? describeNoHours(outlook) : null,
  };
}
