import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../assets/theme/metrics";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Row from "../../components/Row";
import { FAIL_SAFE_CAUSES, LINE_STATES, SOURCES } from "../../constants/lineStatus";
import { simDetails, simKind, simName } from "../../rules/labels";

function whatNext({ open, cause }, nextChange) {
  if (cause) return FAIL_SAFE_CAUSES[cause];
  if (!nextChange) return "No change ahead";
  return `${open ? "Closes" : "Opens"} ${/^\d/.test(nextChange) ? "at " : ""}${nextChange}`;
}

/** Will a work call ring now, why, and until when. */
export default function StatusCard({ outlook, nextChange, sim }) {
  const state = outlook.cause ? "failSafe" : outlook.open ? "open" : "closed";
  const { word, effect, Icon, ink, gradient } = LINE_STATES[state];

  return (
    <LinearGradient
      testID="status"
      accessible
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Row spread>
        <AppText type="section" color={ink}>
          Work line
        </AppText>
        <Badge tone="white" label={SOURCES[outlook.source]} />
      </Row>
      <View>
        <View style={styles.verdict}>
          <AppText type="hero" color={ink} style={styles.name}>
            {word}
          </AppText>
          <Icon size={32} color={ink} />
        </View>
        <AppText color={ink}>{effect}</AppText>
      </View>
      <AppText type="title" color={ink}>
        {whatNext(outlook, nextChange)}
      </AppText>
      {sim && (
        <View style={styles.sim}>
          <View style={[styles.rule, { backgroundColor: ink }]} />
          <Row>
            <AppText type="label" color={ink} style={styles.name}>
              {simName(sim)}
            </AppText>
            <Badge tone="white" label={simKind(sim)} />
          </Row>
          <AppText type="caption" color={ink}>
            {simDetails(sim)}
          </AppText>
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 18, borderRadius: RADIUS.card },
  verdict: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  sim: { gap: 4 },
  rule: { height: 1, marginBottom: 8, opacity: 0.25 },
  name: { flexShrink: 1 },
});
