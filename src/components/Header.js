import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackIcon } from "../assets/icons";
import { COLORS } from "../assets/theme/colors";
import { TOUCH_SIZE } from "../assets/theme/metrics";
import AppText from "./AppText";
import BusySpinner from "./BusySpinner";
import Touchable from "./Touchable";

function Header({ title, onBack, busy }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + 4 }]}>
      <View style={styles.side}>
        {onBack !== null && (
          <Touchable aria-label="Back" onPress={onBack ?? navigation.goBack} style={styles.icon}>
            <BackIcon size={24} color={COLORS.text} />
          </Touchable>
        )}
      </View>
      <AppText role="heading" type="title" color={COLORS.orangeDark} centered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.side}>{busy && <BusySpinner />}</View>
    </View>
  );
}

export default memo(Header);

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: 4,
    backgroundColor: COLORS.card,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
  side: { width: TOUCH_SIZE, height: TOUCH_SIZE, justifyContent: "center" },
  icon: { alignItems: "center" },
  title: { flex: 1 },
});
