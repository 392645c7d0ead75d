import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { ActivityIcon, HealthIcon, ScheduleIcon, SettingsIcon, ToneIcon } from "../../assets/icons";
import Badge from "../../components/Badge";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import { HEALTH_STATES } from "../../constants/health";
import { RECENT_DAYS } from "../../rules/activity/activity";

const counted = (count, thing) => `${count || "no"} ${thing}${count === 1 ? "" : "s"}`;

function HomeMenu({ today, rejected, failSafe, callsUnread, health, problem }) {
  const navigation = useNavigation();
  const { tint, summary } = HEALTH_STATES[health];
  // The row speaks of the list, because calls may have been cleared from it or dropped off its end.
  const rang = failSafe > 0 ? ` and ${counted(failSafe, "fail-safe call")}` : "";
  const lately = callsUnread
    ? "Some calls could not be read"
    : `Lists ${counted(rejected, "rejected call")}${rang} in the last ${RECENT_DAYS} days`;

  const link = (route, Icon, description, badges) => (
    <MenuRow
      Icon={Icon}
      label={route}
      description={description}
      badges={badges}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <MenuGroup>
      {link("Schedule", ScheduleIcon, today)}
      {link("Activity", ActivityIcon, lately)}
      {link(
        "Health",
        HealthIcon,
        problem ?? "Permissions, SIM and screening",
        <Badge dot tint={tint} label={summary} />,
      )}
      {link("Ringtones", ToneIcon, "A tone for each line")}
      {link("Settings", SettingsIcon, "Work SIM, data and about")}
    </MenuGroup>
  );
}

// Home stays mounted under every other screen, so without this the menu would redraw at each step
// of a reload.
export default memo(HomeMenu);
