import { StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import FixButton from "../../components/FixButton";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import Notice from "../../components/Notice";
import { PREVIEW_PROBLEMS, TONE_FIXES, TONE_LINES } from "../../constants/ringtones";

export default function ToneCard({ row }) {
  const { label, Icon } = TONE_LINES[row.line];
  const { key, title, why } = row.problem ?? {};
  const fix = TONE_FIXES[key];
  const play = row.isPlaying ? "Stop" : "Preview";

  return (
    <MenuGroup testID={`tone-${row.line}`}>
      <MenuRow Icon={Icon} label={label} description={row.title} onPress={row.choose} />
      <View style={styles.below}>
        <Notice tint="amber" title={title} text={why}>
          {fix && <FixButton kind="outline" fix={fix} subject={`${label} tone`} />}
          {key === "notHeard" && (
            <Button
              kind="outline"
              label="Fix"
              aria-label={`Fix: ${label} tone`}
              onPress={row.tryAgain}
            />
          )}
        </Notice>
        <ButtonRow>
          <Button
            kind="outline"
            label={play}
            aria-label={`${play}: ${label}`}
            onPress={row.togglePreview}
          />
          <Button
            kind="outline"
            label="Default"
            aria-label={`Default: ${label}`}
            disabled={row.isDefault}
            onPress={row.clear}
          />
        </ButtonRow>
        <Notice text={PREVIEW_PROBLEMS[row.previewProblem]} />
      </View>
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  below: { gap: 12, padding: 12 },
});
