import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import StorageNotice from "../../components/StorageNotice";
import useSchedule from "../../hooks/schedule/useSchedule";
import DayCard from "./DayCard";

export default function ScheduleScreen({ navigation }) {
  const { days, today, isEmpty } = useSchedule();
  return (
    <Screen title="Schedule">
      <StorageNotice />
      {isEmpty && (
        <Notice
          tone="amber"
          title="No hours set — work line always closed"
          text="Tap + to add hours to a day."
        />
      )}
      {days.map(({ weekday, periods }) => (
        <DayCard
          key={weekday}
          weekday={weekday}
          periods={periods}
          isToday={weekday === today}
          onAdd={() => navigation.navigate("PeriodEditor", { weekday })}
          onEdit={(period) => navigation.navigate("PeriodEditor", { period })}
          onCopy={() => navigation.navigate("CopyDay", { weekday })}
        />
      ))}
    </Screen>
  );
}
