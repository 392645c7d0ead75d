import { StyleSheet } from "react-native";
import Card from "../../components/Card";
import FixButton from "../../components/FixButton";
import { FIXES } from "../../constants/health";
import { checkName } from "../../rules/health";
import CheckWords from "./CheckWords";

/** A check that warns or fails, with what mends it. */
export default function CheckCard({ check }) {
  const kind = check.state === "fail" ? "primary" : "outline";
  return (
    <Card testID={`check-${check.key}`} style={styles.card}>
      <CheckWords check={check} />
      <FixButton kind={kind} fix={FIXES[check.key]} subject={checkName(check.key)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12 },
});
