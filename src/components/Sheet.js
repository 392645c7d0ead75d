import { useNavigation } from "@react-navigation/native";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CloseIcon } from "../assets/icons";
import { COLORS } from "../assets/theme/colors";
import { PAGE_PADDING } from "../assets/theme/metrics";
import { BusyContext } from "../hooks/app/useBusy";
import useFirstFocus from "../hooks/app/useFirstFocus";
import useReveal from "../hooks/app/useReveal";
import useTapGuard from "../hooks/app/useTapGuard";
import useToastFloor from "../hooks/app/useToastFloor";
import AppText from "./AppText";
import BusySpinner from "./BusySpinner";
import Touchable from "./Touchable";

/**
 * The frame of a bottom sheet. `reveal` and `revealAt` are the arguments of `useReveal`. A `tall` sheet
 * takes the whole height, so that its rows stay in place when its footer grows.
 */
export default function Sheet({ title, busy, reveal, revealAt, tall, footer, children }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const titleRef = useFirstFocus();
  const scroll = useReveal(reveal, revealAt);
  const guard = useTapGuard();
  const onFooterLayout = useToastFloor();
  // At its full height a sheet starts above the title of the screen behind, so that it hides all of it.
  const paddingTop = top + 4;
  return (
    <View style={[styles.backdrop, { paddingTop }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={navigation.goBack}
      />
      <View testID="sheet" style={[styles.sheet, tall && styles.tall]}>
        <View style={styles.handle} />
        <View style={styles.heading}>
          <AppText ref={titleRef} accessible role="heading" type="title" style={styles.title}>
            {title}
          </AppText>
          {busy && <BusySpinner />}
          <Touchable aria-label="Dismiss" onPress={navigation.goBack} style={styles.dismiss}>
            <CloseIcon size={22} color={COLORS.textSoft} />
          </Touchable>
        </View>
        <BusyContext value={busy}>
          {/* A change in the size of the list or its content can move a row under the finger. */}
          <ScrollView
            ref={scroll}
            onLayout={guard}
            onContentSizeChange={guard}
            persistentScrollbar
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View onLayout={onFooterLayout}>{footer}</View>
        </BusyContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: COLORS.backdrop },
  sheet: {
    flexShrink: 1,
    backgroundColor: COLORS.card,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  tall: { flexGrow: 1 },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: COLORS.handle,
  },
  heading: { flexDirection: "row", alignItems: "center", paddingLeft: PAGE_PADDING },
  title: { flex: 1 },
  dismiss: { alignItems: "center" },
  content: { gap: 12, paddingHorizontal: PAGE_PADDING, paddingTop: 4, paddingBottom: 12 },
});
