import { useState } from "react";
import { useSelector } from "react-redux";
import { selectPhone, selectValue } from "../../redux/selectors";
import { filterActivity } from "../../rules/activity/activity";
import { formatInstant } from "../../rules/time/labels";

export default function useActivity() {
  const activity = useSelector(selectValue("activity"));
  const { zone, now } = useSelector(selectPhone);
  const [filter, setFilter] = useState("all");
  return {
    entries: filterActivity(activity, filter),
    formatTime: (at) => formatInstant(zone, at, now),
    filter,
    setFilter,
  };
}
