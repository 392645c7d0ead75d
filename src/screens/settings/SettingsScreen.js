import { AboutIcon, ClearIcon, ResetIcon, SimIcon } from "../../assets/icons";
import Footer from "../../components/Footer";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import Screen from "../../components/Screen";
import useSettings from "../../hooks/settings/useSettings";

export default function SettingsScreen({ navigation }) {
  const { workSim, version, clear, reset, busy, error } = useSettings();

  return (
    <Screen title="Settings" busy={busy} footer={error && <Footer error={error} />}>
      <MenuGroup label="Work line">
        <MenuRow
          Icon={SimIcon}
          label="Change work SIM"
          description={workSim}
          onPress={() => navigation.navigate("SimPicker")}
        />
      </MenuGroup>
      <MenuGroup label="Data">
        <MenuRow
          Icon={ClearIcon}
          label="Clear activity"
          description="Delete the list of screened calls"
          onPress={clear}
        />
        <MenuRow
          Icon={ResetIcon}
          tint="red"
          label="Reset app"
          description="Delete everything and start again"
          onPress={reset}
        />
      </MenuGroup>
      <MenuGroup label="About">
        <MenuRow
          Icon={AboutIcon}
          tint="grey"
          label={`Work Line ${version}`}
          description="Rejects calls to your work SIM outside your hours. No account, ads or tracking: your data stays on this phone. Voicemail is your carrier's."
        />
      </MenuGroup>
    </Screen>
  );
}
