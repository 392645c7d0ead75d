import { useSelector } from "react-redux";
import { selectHasNoHours, selectPhone, selectValue } from "../../redux/selectors";
import { periodsOn } from "../../rules/periods";
import { WEEKDAYS, weekdayAt } from "../../rules/time";

export default function useSchedule() {
  const periods = useSelector(selectValue("periods"));
  const isEmpty = useSelector(selectHasNoHours);
  const { zone, now } = useSelector(selectPhone);
  return {
    days: WEEKDAYS.map((weekday) => ({ weekday, periods: periodsOn(periods, weekday) })),
    today: weekdayAt(zone, now),
    isEmpty,
  };
}
