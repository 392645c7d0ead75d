import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../assets/theme/colors";
import { PAGE_PADDING } from "../assets/theme/metrics";
import Notice from "./Notice";

/** Keeps the main buttons in view at any text size. The `errors` and `note` above them scroll. */
export default function Footer({ errors = [], note, children }) {
  const { bottom } = useSafeAreaInsets();
  // A refused save can say just what the form already does.
  const shown = [...new Set(errors)].filter(Boolean);
  return (
    <View testID="footer" style={[styles.footer, { paddingBottom: bottom + 12 }]}>
      {(shown.length > 0 || note) && (
        <ScrollView persistentScrollbar style={styles.scroll} contentContainerStyle={styles.notes}>
          {shown.map((text) => (
            <Notice key={text} text={text} />
          ))}
          {note}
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
  scroll: { maxHeight: 240 },
  notes: { gap: 8 },
});
