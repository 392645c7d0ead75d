import { useState } from "react";
import { useSelector } from "react-redux";
import { selectPhone, selectSaved, selectValue } from "../../redux/selectors";
import { filterActivity, isActivityIncomplete } from "../../rules/activity/activity";
import { formatInstant } from "../../rules/time/labels";

export default function useActivity() {
  const activity = useSelector(selectValue("activity"));
  const isIncomplete = useSelector((state) => isActivityIncomplete(selectSaved(state)));
  const { zone, now } = useSelector(selectPhone);
  const [filter, setFilter] = useState("all");
  return {
    entries: filterActivity(activity, filter),
    formatTime: (at) => formatInstant(zone, at, now),
    isIncomplete,
    filter,
    setFilter,
  };
}
