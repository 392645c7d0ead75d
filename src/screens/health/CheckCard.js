import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import Card from "../../components/Card";
import FixButton from "../../components/FixButton";
import Row from "../../components/Row";
import { FIXES, HEALTH_STATES } from "../../constants/health";
import { CHECK_NAMES } from "../../rules/health";

export default function CheckCard({ check: { key, state, detail } }) {
  const navigation = useNavigation();
  const { word, tone } = HEALTH_STATES[state];
  const { route, request, settings } = FIXES[key];
  const passes = state === "pass";

  return (
    <Card testID={`check-${key}`} style={styles.card}>
      <Row spread>
        <AppText type="strong" style={styles.name}>
          {CHECK_NAMES[key]}
        </AppText>
        <Badge tone={tone} label={word} />
      </Row>
      <Row spread>
        <AppText type="small" color={COLORS.textSoft} style={styles.detail}>
          {detail}
        </AppText>
        {route ? (
          <Button
            kind={passes ? "quiet" : "primary"}
            label="Choose SIM"
            onPress={() => navigation.navigate(route)}
          />
        ) : (
          <FixButton
            passes={passes}
            request={request}
            settings={settings}
            subject={CHECK_NAMES[key]}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 12 },
  name: { flexShrink: 1 },
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
