import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import Card from "./Card";
import SectionLabel from "./SectionLabel";

/** `inset` is where the dividers start: by default, past a row's icon. */
export default function MenuGroup({ label, inset = 64, style, children, ...props }) {
  return (
    <View style={[styles.group, style]} {...props}>
      {label && <SectionLabel>{label}</SectionLabel>}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.divider, { marginLeft: inset }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  rows: { gap: 0, padding: 0, borderRadius: RADIUS.row },
  divider: { height: 1, backgroundColor: COLORS.divider },
});
