import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { WarningIcon } from "../assets/icons";
import { TINTS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import useAnnouncement from "../hooks/app/useAnnouncement";
import AppText from "./AppText";
import Row from "./Row";

/**
 * An inline error, or with an amber tint a warning. Draws nothing without `text`. A screen reader
 * says an error, or a warning that is `spoken`, as it appears.
 */
export default function Notice({ title, text, tint = "red", spoken = tint === "red", children }) {
  useAnnouncement(spoken && text);
  if (!text) return null;
  const { ink, ground } = TINTS[tint];
  return (
    <View style={[styles.notice, { backgroundColor: ground }]}>
      <View role="alert" accessible style={styles.message}>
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
      {Children.toArray(children).length > 0 && <Row style={styles.actions}>{children}</Row>}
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
