import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import MenuGroup from "../../components/MenuGroup";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import StorageNotice from "../../components/StorageNotice";
import useSchedule from "../../hooks/schedule/useSchedule";
import DayRow from "./DayRow";

export default function ScheduleScreen({ navigation }) {
  const { days, isUnreadable, today, zone, noHours } = useSchedule();
  return (
    <Screen title="Schedule">
      <StorageNotice />
      {noHours && <Notice tint="amber" title={noHours} text="Tap + to add hours." />}
      {!isUnreadable && (
        <MenuGroup inset={12}>
          {days.map(({ weekday, shifts, night }) => (
            <DayRow
              key={weekday}
              weekday={weekday}
              shifts={shifts}
              night={night}
              isToday={weekday === today}
              onAdd={() => navigation.navigate("PeriodEditor", { weekday })}
              onEdit={(shift) => navigation.navigate("PeriodEditor", { shift })}
              onCopy={() => navigation.navigate("CopyDay", { weekday })}
            />
          ))}
        </MenuGroup>
      )}
      <AppText type="caption" color={COLORS.textSoft} centered>
        {`Hours follow the phone's time zone: ${zone}`}
      </AppText>
    </Screen>
  );
}
