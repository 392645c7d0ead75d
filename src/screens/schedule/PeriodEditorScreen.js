import { StyleSheet } from "react-native";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Choices from "../../components/Choices";
import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import SectionLabel from "../../components/SectionLabel";
import TimeField from "../../components/TimeField";
import usePeriodEditor from "../../hooks/schedule/usePeriodEditor";
import { dayName, simName } from "../../rules/labels";
import { WEEKDAYS } from "../../rules/time";

const DAYS = WEEKDAYS.map((value) => ({
  value,
  label: dayName(value).slice(0, 3),
  spoken: dayName(value),
}));

const SCHEDULE_OVER_HOME = { routes: [{ name: "Home" }, { name: "Schedule" }] };

export default function PeriodEditorScreen({ navigation, route }) {
  const { period, pendingSim } = route.params;
  const { draft, edit, save, remove, error } = usePeriodEditor(route.params, () =>
    pendingSim ? navigation.reset(SCHEDULE_OVER_HOME) : navigation.popTo("Schedule"),
  );

  return (
    <Screen title={period ? "Edit hours" : "Add hours"}>
      {pendingSim && (
        <AppText color={COLORS.textSoft}>
          {`Saving makes ${simName(pendingSim)} your work line. You can copy these hours to other days next.`}
        </AppText>
      )}
      <SectionLabel>Day</SectionLabel>
      <Choices
        label="Day"
        options={DAYS}
        value={draft.weekday}
        onChange={(weekday) => edit({ weekday })}
      />
      <Row style={styles.times}>
        <TimeField
          label="Start"
          value={draft.startMinute}
          onChange={(startMinute) => edit({ startMinute })}
        />
        <TimeField
          label="End"
          isEnd
          value={draft.endMinute}
          onChange={(endMinute) => edit({ endMinute })}
        />
      </Row>
      <AppText type="small" color={COLORS.textSoft}>
        Work calls ring from the start until the end. An end at midnight shows as 24:00.
      </AppText>
      <Notice text={error} />
      <Button label="Save" onPress={save} />
      {period && <Button kind="outline" label="Delete" onPress={remove} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  times: { rowGap: 12, marginTop: 4 },
});
