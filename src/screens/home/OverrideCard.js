import { StyleSheet } from "react-native";
import { CloseIcon } from "../../assets/icons";
import { RADIUS } from "../../assets/theme/metrics";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";

/** `name` tells a screen reader which of several this one cancels. */
export default function OverrideCard({ text, name, onCancel }) {
  return (
    <Card testID="override" style={styles.card}>
      <AppText type="small">{text}</AppText>
      <Button
        kind="outline"
        Icon={CloseIcon}
        label="Cancel override"
        aria-label={name ? `Cancel override: ${name}` : undefined}
        onPress={onCancel}
        style={styles.chip}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12 },
  chip: { alignSelf: "flex-start", borderRadius: RADIUS.pill, paddingHorizontal: 12 },
});
