import { StyleSheet } from "react-native";
import Card from "../../components/Card";
import FixButton from "../../components/FixButton";
import { FIXES } from "../../constants/health";
import CheckWords from "./CheckWords";

/** A check that warns or fails, with what mends it. */
export default function CheckCard({ check: { key, name, state, detail } }) {
  const kind = state === "fail" ? "primary" : "outline";
  return (
    <Card testID={`check-${key}`} style={styles.card}>
      <CheckWords name={name} state={state} detail={detail} />
      <FixButton kind={kind} fix={FIXES[key]} subject={name} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12 },
});
