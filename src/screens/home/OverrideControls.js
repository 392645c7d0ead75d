import { StyleSheet } from "react-native";
import { CloseIcon, RejectedIcon, RingingIcon } from "../../assets/icons";
import { RADIUS } from "../../assets/theme/metrics";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Row from "../../components/Row";

export default function OverrideControls({ override, onStart, onCancel }) {
  return (
    <>
      <Row style={styles.buttons}>
        <Button
          kind="outline"
          Icon={RingingIcon}
          label="Open now"
          onPress={() => onStart("open")}
          style={styles.half}
        />
        <Button
          kind="outline"
          Icon={RejectedIcon}
          label="Close now"
          onPress={() => onStart("closed")}
          style={styles.half}
        />
      </Row>
      {override && (
        <Card style={styles.active}>
          <Row spread>
            <AppText type="label" style={styles.words}>
              {override}
            </AppText>
            <Button
              kind="outline"
              Icon={CloseIcon}
              label="Cancel override"
              onPress={onCancel}
              style={styles.chip}
            />
          </Row>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { rowGap: 8 },
  half: { flexGrow: 1 },
  active: { padding: 12 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  chip: { borderRadius: RADIUS.pill, paddingHorizontal: 12 },
});
