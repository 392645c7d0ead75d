import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../assets/theme/colors";
import { PAGE_PADDING } from "../assets/theme/metrics";
import Header from "./Header";

/** A header over scrolling content. A long list passes FlatList as `as`, with its props. */
export default function Screen({ title, back = true, as: Body = ScrollView, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <Header title={title} back={back} />
      <Body
        contentContainerStyle={[styles.content, { paddingBottom: bottom + PAGE_PADDING }]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  content: { flexGrow: 1, gap: 12, padding: PAGE_PADDING },
});
