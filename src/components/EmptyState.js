import { StyleSheet, View } from "react-native";
import { COLORS } from "../assets/theme/colors";
import AppText from "./AppText";
import Card from "./Card";
import IconTile from "./IconTile";

export default function EmptyState({ Icon, title, text, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <IconTile Icon={Icon} size={56} />
      </View>
      <AppText type="title" centered>
        {title}
      </AppText>
      <AppText color={COLORS.textSoft} centered>
        {text}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 24 },
  icon: { alignSelf: "center" },
});
