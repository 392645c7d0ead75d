import { useEffect } from "react";
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { COLORS } from "../assets/theme/colors";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";

export default function Dialog({ title, message, actions, onAnswer }) {
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onAnswer(null);
      return true;
    });
    return () => subscription.remove();
  }, [onAnswer]);

  return (
    <View style={styles.backdrop}>
      <Pressable
        aria-label="Dismiss"
        role="button"
        style={StyleSheet.absoluteFill}
        onPress={() => onAnswer(null)}
      />
      <Card role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" type="title">
            {title}
          </AppText>
          <AppText color={COLORS.textSoft}>{message}</AppText>
          {actions.map(({ label, kind, value }) => (
            <Button key={label} label={label} kind={kind} onPress={() => onAnswer(value)} />
          ))}
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFillObject,
    justifyContent: "center",
    paddingHorizontal: 24,
    paddingVertical: 56,
    backgroundColor: COLORS.backdrop,
  },
  dialog: { flexShrink: 1, padding: 0 },
  content: { gap: 12, padding: 20 },
});
