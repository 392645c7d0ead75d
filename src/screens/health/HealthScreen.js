import { StyleSheet, View } from "react-native";
import { ReportIcon, ResetIcon } from "../../assets/icons";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import StorageNotice from "../../components/StorageNotice";
import { HEALTH_STATES } from "../../constants/health";
import useHealth from "../../hooks/health/useHealth";
import CheckCard from "./CheckCard";
import CheckWords from "./CheckWords";

export default function HealthScreen({ navigation }) {
  const { problems, passes, summary, runAgain, busy, error } = useHealth();
  return (
    <Screen title="Health" busy={busy}>
      <Row spread>
        <Badge dot tint={HEALTH_STATES[summary].tint} label={HEALTH_STATES[summary].summary} />
        <Button kind="outline" Icon={ResetIcon} label="Run again" onPress={runAgain} />
      </Row>
      <Notice text={error} />
      <StorageNotice always />
      {problems.map((check) => (
        <CheckCard key={check.key} check={check} />
      ))}
      {passes.length > 0 && (
        <MenuGroup inset={12}>
          {passes.map((check) => (
            <View key={check.key} testID={`check-${check.key}`} accessible style={styles.pass}>
              <CheckWords name={check.name} state={check.state} detail={check.detail} />
            </View>
          ))}
        </MenuGroup>
      )}
      <MenuGroup>
        <MenuRow
          Icon={ReportIcon}
          label="Diagnostics"
          description="A report to read, and to share if you wish"
          onPress={() => navigation.navigate("Diagnostics")}
        />
      </MenuGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pass: { paddingHorizontal: 12, paddingVertical: 6 },
});
