import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Footer from "../../components/Footer";
import Notice from "../../components/Notice";
import OptionRow from "../../components/OptionRow";
import Sheet from "../../components/Sheet";
import useCopyDay from "../../hooks/schedule/useCopyDay";
import { dayName } from "../../rules/time/labels";

export default function CopyDayScreen({ navigation, route }) {
  const source = route.params.weekday;
  const { hours, days, toggle, canCopy, warning, copy, busy, error } = useCopyDay(source, () =>
    navigation.popTo("Schedule"),
  );

  const footer = (
    <Footer warning={warning}>
      <Button label="Copy" disabled={!canCopy} onPress={copy} />
    </Footer>
  );

  return (
    <Sheet title={`Copy ${dayName(source)} to…`} busy={busy} reveal={error} tall footer={footer}>
      <AppText type="strong">{hours}</AppText>
      <View style={styles.days}>
        {days.map(({ weekday, hours: own, chosen }) => (
          <OptionRow
            key={weekday}
            role="checkbox"
            label={dayName(weekday)}
            description={own}
            active={chosen}
            onPress={() => toggle(weekday)}
          />
        ))}
      </View>
      <Notice text={error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { gap: 4 },
});
