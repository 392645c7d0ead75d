import { AboutIcon, ClearIcon, ResetIcon, SimIcon } from "../../assets/icons";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import useSettings from "../../hooks/settings/useSettings";
import { simName } from "../../rules/labels";

export default function SettingsScreen({ navigation }) {
  const { workLine, version, clear, reset, error } = useSettings(() =>
    navigation.reset({ routes: [{ name: "Onboarding" }] }),
  );

  return (
    <Screen title="Settings">
      <MenuGroup label="Work line">
        <MenuRow
          Icon={SimIcon}
          label="Change work SIM"
          description={workLine ? simName(workLine) : "None chosen"}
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
          tone="red"
          label="Reset app"
          description="Delete everything and start again"
          onPress={reset}
        />
      </MenuGroup>
      <Notice text={error} />
      <MenuGroup label="About">
        <MenuRow
          Icon={AboutIcon}
          tone="grey"
          label={`Work Line ${version}`}
          description="Rejects calls to your work SIM outside your hours. No account, ads or tracking: your data stays on this phone. Voicemail is your carrier's."
        />
      </MenuGroup>
    </Screen>
  );
}
