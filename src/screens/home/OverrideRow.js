import { StyleSheet, View } from "react-native";
import { COLORS } from "../../assets/theme/colors";
import { RADIUS } from "../../assets/theme/metrics";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Row from "../../components/Row";
import Touchable from "../../components/Touchable";

export default function OverrideRow({ name, badge, onCancel }) {
  return (
    <Row testID="override" style={styles.row}>
      <Row style={styles.words}>
        <AppText type="label" style={styles.name}>
          {name}
        </AppText>
        {badge && <Badge label={badge} />}
      </Row>
      <Touchable aria-label={`Cancel override: ${name}`} onPress={onCancel}>
        <View style={styles.chip}>
          <AppText type="badge" color={COLORS.orangeDark} snug>
            Cancel override
          </AppText>
        </View>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingHorizontal: 12, paddingVertical: 2 },
  // With large text the chip leaves less than this width, and goes onto a line of its own.
  words: { flexBasis: 140, flexGrow: 1, rowGap: 2, paddingVertical: 4 },
  name: { flexShrink: 1 },
  chip: {
    marginVertical: 6,
    paddingHorizontal: 10,
    paddingVertical: 7,
    backgroundColor: COLORS.orangeWash,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLORS.orangeTint,
  },
});
