import { StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import Notice from "../../components/Notice";
import Row from "../../components/Row";
import { TONE_LINES, TONE_PROBLEMS } from "../../constants/ringtones";

export default function ToneCard({ row, onOpenSettings }) {
  const { label, Icon } = TONE_LINES[row.line];
  const problem = TONE_PROBLEMS[row.problem];
  const play = row.isPlaying ? "Stop" : "Preview";

  return (
    <MenuGroup testID={`tone-${row.line}`}>
      <MenuRow Icon={Icon} label={label} description={row.title} onPress={row.choose} />
      <View style={styles.below}>
        <Notice tone="amber" text={problem?.text}>
          {problem?.inSettings && (
            <Button kind="outline" label="Open settings" onPress={onOpenSettings} />
          )}
        </Notice>
        <Row>
          <Button
            kind="outline"
            label={play}
            aria-label={`${play}: ${label}`}
            onPress={row.togglePreview}
            style={styles.half}
          />
          <Button
            kind="outline"
            label="Default"
            aria-label={`Default: ${label}`}
            disabled={row.isDefault}
            onPress={row.clear}
            style={styles.half}
          />
        </Row>
      </View>
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  below: { gap: 12, padding: 12 },
  half: { flexGrow: 1 },
});
