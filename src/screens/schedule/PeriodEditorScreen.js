import { StyleSheet } from "react-native";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import Choices from "../../components/Choices";
import Errors from "../../components/Errors";
import Footer from "../../components/Footer";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import SectionLabel from "../../components/SectionLabel";
import TimeField from "../../components/TimeField";
import usePeriodEditor from "../../hooks/schedule/usePeriodEditor";
import { dayName, formatRange, simName } from "../../rules/labels";
import { isOvernight, periodsOfDraft } from "../../rules/periods";
import { WEEKDAYS } from "../../rules/time";

const DAYS = WEEKDAYS.map((value) => ({
  value,
  label: dayName(value).slice(0, 3),
  spoken: dayName(value),
}));

function explainNight(draft) {
  const [evening, morning] = periodsOfDraft({ ...draft, weekdays: [1] }).map(formatRange);
  return `A night is two periods: ${evening} on each chosen day, and ${morning} the next morning.`;
}

export default function PeriodEditorScreen({ navigation, route }) {
  const { period, pendingSim } = route.params;
  const editor = usePeriodEditor(route.params, () =>
    navigation.popTo(pendingSim ? "Home" : "Schedule"),
  );
  const { draft } = editor;
  const night = isOvernight(draft);
  const days = period ? "Day" : "Days";

  const footer = (
    <Footer>
      <ButtonRow>
        {period && <Button kind="outline" label="Delete" onPress={editor.remove} />}
        <Button label={night ? "Save both periods" : "Save"} onPress={editor.save} />
      </ButtonRow>
    </Footer>
  );

  return (
    <Screen
      title={period ? "Edit hours" : "Add hours"}
      busy={editor.busy}
      reveal={editor.error}
      footer={footer}
    >
      {pendingSim && (
        <AppText
          color={COLORS.textSoft}
        >{`Saving makes ${simName(pendingSim)} your work line.`}</AppText>
      )}
      <SectionLabel>{days}</SectionLabel>
      <Choices
        label={days}
        options={DAYS}
        chosen={draft.weekdays}
        several={!period}
        onPress={editor.pressDay}
      />
      <Row style={styles.times}>
        <TimeField label="Start" value={draft.startMinute} onChange={editor.setStart} />
        <TimeField label="End" isEnd value={draft.endMinute} onChange={editor.setEnd} />
      </Row>
      <AppText type="small" color={COLORS.textSoft}>
        Times are rounded to 5 minutes. An end at midnight shows as 24:00.
      </AppText>
      {night && <AppText type="small">{explainNight(draft)}</AppText>}
      <Errors errors={[editor.error, editor.problem]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  times: { rowGap: 12, marginTop: 4 },
});
