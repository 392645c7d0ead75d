import { StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import Footer from "../../components/Footer";
import OptionRow from "../../components/OptionRow";
import Sheet from "../../components/Sheet";
import useCopyDay from "../../hooks/schedule/useCopyDay";
import { dayName } from "../../rules/labels";

export default function CopyDayScreen({ navigation, route }) {
  const source = route.params.weekday;
  const { days, toggle, canCopy, copy, busy, error } = useCopyDay(source, () =>
    navigation.popTo("Schedule"),
  );

  const footer = (
    <Footer error={error}>
      <Button label="Copy" disabled={!canCopy} onPress={copy} />
    </Footer>
  );

  return (
    <Sheet title={`Copy ${dayName(source)} to…`} busy={busy} footer={footer}>
      <View style={styles.days}>
        {days.map(({ weekday, hours, chosen }) => (
          <OptionRow
            key={weekday}
            role="checkbox"
            label={dayName(weekday)}
            description={hours}
            active={chosen}
            onPress={() => toggle(weekday)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { gap: 4 },
});
