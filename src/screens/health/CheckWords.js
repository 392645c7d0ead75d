import { memo } from "react";
import { StyleSheet } from "react-native";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Row from "../../components/Row";
import { HEALTH_STATES } from "../../constants/health";

function CheckWords({ name, state, detail }) {
  const { word, tint } = HEALTH_STATES[state];
  return (
    <>
      <Row spread>
        <AppText type="label" style={styles.name}>
          {name}
        </AppText>
        <Badge tint={tint} label={word} />
      </Row>
      <AppText type={state === "pass" ? "caption" : "small"} color={COLORS.textSoft}>
        {detail}
      </AppText>
    </>
  );
}

export default memo(CheckWords);

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
