import { StyleSheet, View } from "react-native";
import { TONES } from "../assets/theme/colors";

export default function IconTile({ Icon, tone = "orange", size = 40 }) {
  const { ink, ground } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size / 4, backgroundColor: ground };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      <Icon size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
