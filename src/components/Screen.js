import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../assets/theme/colors";
import { PAGE_PADDING } from "../assets/theme/metrics";
import { BusyContext } from "../hooks/app/useBusy";
import useReveal from "../hooks/app/useReveal";
import useTapGuard from "../hooks/app/useTapGuard";
import useToastFloor from "../hooks/app/useToastFloor";
import Header from "./Header";

/**
 * A header over scrolling content, with an optional `footer`. `onBack` replaces going back, and
 * null hides the arrow. `reveal` is a message at the end of the content, which is scrolled into
 * view when it appears. A long list passes FlatList as `as`, along with its props. Such a list must
 * space its own rows, because FlatList cannot measure a gap.
 */
export default function Screen({
  title,
  onBack,
  busy = false,
  reveal,
  footer,
  as: List,
  ...props
}) {
  const { bottom } = useSafeAreaInsets();
  const Body = List ?? ScrollView;
  const paddingBottom = PAGE_PADDING + (footer ? 0 : bottom);
  const scroll = useReveal(reveal);
  const onFooterLayout = useToastFloor();
  useTapGuard();
  return (
    <View style={styles.page}>
      <Header title={title} onBack={onBack} busy={busy} />
      <BusyContext value={busy}>
        <Body
          ref={scroll}
          contentContainerStyle={[styles.content, !List && styles.spaced, { paddingBottom }]}
          {...props}
        />
        <View onLayout={onFooterLayout}>{footer}</View>
      </BusyContext>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  content: { flexGrow: 1, padding: PAGE_PADDING },
  spaced: { gap: 12 },
});
