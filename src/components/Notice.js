import { StyleSheet, View } from "react-native";
import { WarningIcon } from "../assets/icons";
import { TONES } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import AppText from "./AppText";
import Row from "./Row";

/** An inline error, or with an amber tone a warning. Draws nothing without `text`. */
export default function Notice({ title, text, tone = "red", children }) {
  if (!text) return null;
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: ground }]}>
      <View role="alert" aria-live="polite" accessible style={styles.message}>
        <WarningIcon size={18} color={ink} style={styles.icon} />
        <View style={styles.words}>
          {title && (
            <AppText type="label" color={ink}>
              {title}
            </AppText>
          )}
          <AppText type="small" color={ink}>
            {text}
          </AppText>
        </View>
      </View>
      {children && <Row style={styles.actions}>{children}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: 12, borderRadius: RADIUS.row },
  message: { flexDirection: "row", gap: 10 },
  actions: { rowGap: 8 },
  icon: { marginTop: 1 },
  words: { flex: 1, gap: 2 },
});
