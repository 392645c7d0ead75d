import {
  ActivityIcon,
  HealthIcon,
  ScheduleIcon,
  SettingsIcon,
  SimIcon,
  ToneIcon,
} from "../../assets/icons";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import StorageNotice from "../../components/StorageNotice";
import { HEALTH_STATES } from "../../constants/health";
import useHome from "../../hooks/home/useHome";
import OverrideControls from "./OverrideControls";
import StatusCard from "./StatusCard";

const LINKS = [
  { route: "Schedule", Icon: ScheduleIcon, description: "Your weekly working hours" },
  { route: "Activity", Icon: ActivityIcon, description: "Recent calls and what happened" },
  { route: "Health", Icon: HealthIcon, description: "Permissions, SIM and screening" },
  { route: "Ringtones", Icon: ToneIcon, description: "A tone for each line" },
  { route: "Settings", Icon: SettingsIcon, description: "Work SIM, data and about" },
];

export default function HomeScreen({ navigation }) {
  const home = useHome();
  const health = HEALTH_STATES[home.health];
  const go = (route) => () => navigation.navigate(route);

  return (
    <Screen title="Work Line" back={false}>
      {home.needsWorkSim ? (
        <EmptyState
          Icon={SimIcon}
          title="No work line yet"
          text="Every call rings until you choose one."
        >
          <Button label="Choose work SIM" onPress={go("SimPicker")} />
        </EmptyState>
      ) : (
        <StatusCard outlook={home.outlook} nextChange={home.nextChange} sim={home.sim} />
      )}
      <StorageNotice />
      {home.needsFixing && <Button label="Fix in Health" onPress={go("Health")} />}
      {home.noHours && (
        <Notice tone="amber" text="No hours set — work line always closed">
          <Button kind="outline" label="Add hours" onPress={go("Schedule")} />
        </Notice>
      )}
      {home.contactsStillRing && (
        <Notice
          tone="amber"
          text="Saved contacts still ring, because the contacts permission is off."
        />
      )}
      {home.canOverride && (
        <OverrideControls
          override={home.override}
          onStart={(mode) => navigation.navigate("Override", { mode })}
          onCancel={home.cancelOverride}
        />
      )}
      <Notice text={home.error} />
      <MenuGroup>
        {LINKS.map(({ route, Icon, description }) => (
          <MenuRow
            key={route}
            Icon={Icon}
            label={route}
            description={description}
            badges={route === "Health" && <Badge dot tone={health.tone} label={health.summary} />}
            onPress={go(route)}
          />
        ))}
      </MenuGroup>
    </Screen>
  );
}
