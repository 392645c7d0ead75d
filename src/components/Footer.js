import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../assets/theme/colors";
import { PAGE_PADDING } from "../assets/theme/metrics";
import Notice from "./Notice";

/**
 * Keeps the main buttons in view at any text size, and with them an `error` or a `warning` about what
 * they would do. A form shows its errors by its fields instead.
 */
export default function Footer({ error, warning, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View testID="footer" style={[styles.footer, { paddingBottom: bottom + 12 }]}>
      {Boolean(error || warning) && (
        <ScrollView persistentScrollbar style={styles.scroll}>
          <Notice text={error} />
          <Notice tint="amber" spoken text={warning} />
        </ScrollView>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 12,
    backgroundColor: COLORS.card,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  scroll: { maxHeight: 170 },
});
