import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../assets/theme/metrics";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Row from "../../components/Row";
import { LINE_STATES, SOURCES } from "../../constants/lineStatus";
import { hasBeenSeen, simDetails, simKind, simName } from "../../rules/sims/labels";
import { lineState } from "../../rules/status/outlook";
import { CAUSES, describeEffect } from "../../rules/status/sentences";

/** Says whether a work call would ring now, why, and until when. */
export default function StatusCard({ outlook, change, sim, untested }) {
  const { word, Icon, ink, gradient } = LINE_STATES[lineState(outlook)];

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
        <Badge tint="white" label={SOURCES[outlook.source]} />
      </Row>
      <View>
        <Row spread>
          <AppText type="hero" color={ink} style={styles.name}>
            {word}
          </AppText>
          <Icon size={32} color={ink} />
        </Row>
        <AppText color={ink}>{describeEffect(outlook)}</AppText>
      </View>
      <View>
        {[CAUSES[outlook.cause], change].filter(Boolean).map((line) => (
          <AppText key={line} type="title" color={ink}>
            {line}
          </AppText>
        ))}
        {untested && (
          <AppText type="small" color={ink}>
            Not tested with a call yet
          </AppText>
        )}
      </View>
      {sim && (
        <View style={styles.sim}>
          <View style={[styles.rule, { backgroundColor: ink }]} />
          <Row>
            <AppText type="label" color={ink} style={styles.name}>
              {simName(sim)}
            </AppText>
            {hasBeenSeen(sim) && <Badge tint="white" label={simKind(sim)} />}
          </Row>
          {hasBeenSeen(sim) && (
            <AppText type="caption" color={ink}>
              {simDetails(sim)}
            </AppText>
          )}
          <AppText type="caption" color={ink}>
            Your private SIM always rings.
          </AppText>
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 18, borderRadius: RADIUS.card },
  sim: { gap: 4 },
  rule: { height: 1, marginBottom: 8, opacity: 0.25 },
  name: { flexShrink: 1 },
});
