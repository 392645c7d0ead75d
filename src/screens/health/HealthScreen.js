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

export default function HealthScreen({ navigation }) {
  const { checks, summary, runAgain, error } = useHealth();
  return (
    <Screen title="Health">
      <Row spread>
        <Badge dot tone={HEALTH_STATES[summary].tone} label={HEALTH_STATES[summary].summary} />
        <Button kind="outline" Icon={ResetIcon} label="Run again" onPress={runAgain} />
      </Row>
      <Notice text={error} />
      <StorageNotice always />
      {checks.map((check) => (
        <CheckCard key={check.key} check={check} />
      ))}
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
