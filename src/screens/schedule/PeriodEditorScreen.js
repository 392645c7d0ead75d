import { StyleSheet, View } from "react-native";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import Errors from "../../components/Errors";
import Footer from "../../components/Footer";
import PickerField from "../../components/PickerField";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import useGoHome from "../../hooks/app/useGoHome";
import usePeriodEditor from "../../hooks/schedule/usePeriodEditor";
import { simName } from "../../rules/sims/labels";
import DayChoices from "./DayChoices";

export default function PeriodEditorScreen({ navigation, route }) {
  const { shift, pendingSim } = route.params;
  const goHome = useGoHome();
  const editor = usePeriodEditor(
    route.params,
    pendingSim ? goHome : () => navigation.popTo("Schedule"),
  );
  const { draft, saveSentences, deleteSentence, warning, problem, error, busy } = editor;

  const footer = (
    <Footer warning={warning}>
      <ButtonRow>
        {shift && (
          <Button
            kind="outline"
            label="Delete"
            disabled={!deleteSentence}
            onPress={editor.remove}
          />
        )}
        <Button label="Save" onPress={editor.save} />
      </ButtonRow>
    </Footer>
  );

  return (
    <Screen
      title={shift ? "Edit hours" : "Add hours"}
      onBack={editor.back}
      busy={busy}
      reveal={error}
      footer={footer}
    >
      {pendingSim && (
        <AppText
          color={COLORS.textSoft}
        >{`Saving makes ${simName(pendingSim)} your work line.`}</AppText>
      )}
      <DayChoices editor={editor} />
      <Row style={styles.times}>
        <PickerField
          mode="time"
          label="Start"
          value={draft.startMinute}
          onChange={editor.setStart}
        />
        <PickerField
          mode="time"
          label="End"
          isEnd
          value={draft.endMinute}
          onChange={editor.setEnd}
        />
      </Row>
      <View style={styles.sentences}>
        {[...saveSentences, deleteSentence].filter(Boolean).map((sentence) => (
          <AppText key={sentence} type="small">
            {sentence}
          </AppText>
        ))}
      </View>
      <Errors errors={[error, problem]} />
      {!error && !problem && (
        <AppText type="caption" color={COLORS.textSoft}>
          Times are rounded to 5 minutes. For a night, pick an End earlier than the Start.
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  times: { rowGap: 12, marginTop: 4 },
  sentences: { gap: 6 },
});
