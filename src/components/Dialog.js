import { useCallback } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../assets/theme/colors";
import useBackButton from "../hooks/app/useBackButton";
import useFirstFocus from "../hooks/app/useFirstFocus";
import useTapGuard from "../hooks/app/useTapGuard";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";

export default function Dialog({ title, message, actions, onAnswer }) {
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = useCallback(() => onAnswer(null), [onAnswer]);
  const titleRef = useFirstFocus();
  useBackButton(dismiss);
  useTapGuard();

  return (
    <View style={[styles.backdrop, { paddingTop: top + 16, paddingBottom: bottom + 16 }]}>
      <Pressable
        aria-label="Dismiss"
        role="button"
        style={StyleSheet.absoluteFill}
        onPress={dismiss}
      />
      <Card role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.words}>
          <AppText ref={titleRef} accessible role="heading" type="title">
            {title}
          </AppText>
          <AppText color={COLORS.textSoft}>{message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          {actions.map(({ label, kind, value }) => (
            <Button key={label} label={label} kind={kind} onPress={() => onAnswer(value)} />
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFillObject,
    justifyContent: "center",
    paddingHorizontal: 16,
    backgroundColor: COLORS.backdrop,
  },
  dialog: { flexShrink: 1, padding: 20 },
  words: { gap: 12 },
  actions: { gap: 8 },
});
