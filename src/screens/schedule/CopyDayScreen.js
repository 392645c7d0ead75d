import { StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import OptionRow from "../../components/OptionRow";
import Sheet from "../../components/Sheet";
import useCopyDay from "../../hooks/schedule/useCopyDay";
import { dayName } from "../../rules/labels";

export default function CopyDayScreen({ navigation, route }) {
  const source = route.params.weekday;
  const { days, toggle, canCopy, copy, error } = useCopyDay(source, () =>
    navigation.popTo("Schedule"),
  );

  return (
    <Sheet title={`Copy ${dayName(source)} to…`}>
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
      <Notice text={error} />
      <Button label="Copy" disabled={!canCopy} onPress={copy} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { gap: 4 },
});
