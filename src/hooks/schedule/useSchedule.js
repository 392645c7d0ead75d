import { useSelector } from "react-redux";
import { selectPhone, selectSaved } from "../../redux/selectors";
import { periodsOn } from "../../rules/periods";
import { WEEKDAYS, weekdayAt } from "../../rules/time";

export default function useSchedule() {
  const { values, unreadable } = useSelector(selectSaved);
  const { zone, now } = useSelector(selectPhone);
  return {
    days: WEEKDAYS.map((weekday) => ({ weekday, periods: periodsOn(values.periods, weekday) })),
    today: weekdayAt(zone, now),
    isEmpty: values.periods.length === 0 && !unreadable.includes("periods"),
  };
}
