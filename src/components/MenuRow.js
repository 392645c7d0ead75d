import { StyleSheet, View } from "react-native";
import { ForwardIcon } from "../assets/icons";
import { COLORS } from "../assets/theme/colors";
import AppText from "./AppText";
import IconTile from "./IconTile";
import Row from "./Row";
import Touchable from "./Touchable";

/** With `onPress` the row is a button with a chevron. `badges` stand beside the label. */
export default function MenuRow({ Icon, tint, label, description, badges, onPress }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame accessible style={styles.row} {...(onPress && { onPress })}>
      <IconTile Icon={Icon} tint={tint} />
      <View style={styles.words}>
        <Row spread>
          <AppText type="label" style={styles.label}>
            {label}
          </AppText>
          {badges}
        </Row>
        <AppText type="caption" color={COLORS.textSoft}>
          {description}
        </AppText>
      </View>
      {onPress && <ForwardIcon size={18} color={COLORS.textSoft} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  words: { flex: 1, gap: 2 },
  label: { flexShrink: 1 },
});
