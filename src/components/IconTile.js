import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { TINTS } from "../assets/theme/colors";

function IconTile({ Icon, tint = "orange", size = 40 }) {
  const { ink, ground } = TINTS[tint];
  const shape = { width: size, height: size, borderRadius: size / 4, backgroundColor: ground };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      <Icon size={size / 2} color={ink} />
    </View>
  );
}

export default memo(IconTile);

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
