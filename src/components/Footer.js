import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../assets/theme/colors";
import { PAGE_PADDING } from "../assets/theme/metrics";
import Notice from "./Notice";

/** Keeps the main buttons in view at any text size. A form shows its errors by its fields instead. */
export default function Footer({ error, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View testID="footer" style={[styles.footer, { paddingBottom: bottom + 12 }]}>
      {error && (
        <ScrollView persistentScrollbar style={styles.scroll}>
          <Notice text={error} />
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
  scroll: { maxHeight: 200 },
});
