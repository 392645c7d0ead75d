import { StyleSheet } from "react-native";
import Card from "../../components/Card";
import FixButton from "../../components/FixButton";
import { fixFor } from "../../constants/health";
import CheckWords from "./CheckWords";

/** A check that warns or fails, with what mends it. */
export default function CheckCard({ check }) {
  const { key, name, state, detail } = check;
  const fix = fixFor(check);
  const kind = state === "fail" ? "primary" : "outline";
  return (
    <Card testID={`check-${key}`} style={styles.card}>
      <CheckWords name={name} state={state} detail={detail} />
      {fix && <FixButton kind={kind} fix={fix} subject={name} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12 },
});
